import { supportFormSchema } from "./supportFormSchema";

it.each([
  ["no email", { message: "Hello", email: "" }],
  ["an email with surrounding spaces", { message: "Hello", email: " ada@example.com " }],
  ["5,000 emoji", { message: "🌍".repeat(5000), email: "" }],
])("accepts %s", (_name, values) => {
  expect(supportFormSchema.safeParse(values).success).toBe(true);
});

it.each([
  ["a blank message", { message: " \n", email: "" }],
  ["5,001 characters", { message: "a".repeat(5001), email: "" }],
  ["an incomplete email", { message: "Hello", email: "ada@" }],
  ["an email of 255 characters", { message: "Hello", email: `${"a".repeat(243)}@example.com` }],
])("rejects %s", (_name, values) => {
  expect(supportFormSchema.safeParse(values).success).toBe(false);
});
