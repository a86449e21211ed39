export { StatsScreen as default } from "@/screens/Stats/StatsScreen";
