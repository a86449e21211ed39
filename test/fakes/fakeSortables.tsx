import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

type GridProps<Item> = {
  data: Item[];
  renderItem: (info: { item: Item; index: number }) => ReactNode;
};

function Grid<Item extends { id: string }>({ data, renderItem }: GridProps<Item>) {
  return data.map((item, index) => (
    <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>
  ));
}

/** react-native-sortables does not run on Reanimated's Jest mock. e2e/flows/lists.spec.ts drags. */
export default { Grid, Handle: View };
