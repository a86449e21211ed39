import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Row, type RowProps } from "@/components/Row";
import { useIsNarrowLayout } from "@/components/useIsNarrowLayout";
import type { List } from "@/db/records";
import { ListTile } from "@/features/lists/ListTile";
import { translate } from "@/locales/translate";

type ListRowProps = Pick<
  RowProps,
  "leading" | "numberOfLines" | "trailing" | "hasChevron" | "onPress" | "style"
> & {
  /** Without it the row stands for "All places". */
  list?: List;
  placeCount?: number;
};

export function ListRow({ list, placeCount = 0, style, ...rowProps }: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const title = list?.name ?? translate("lists.allPlaces");
  const subtitle = translate("common.placeCount", { count: placeCount });
  return (
    <Row
      title={title}
      subtitle={subtitle}
      aria-label={`${title}, ${subtitle}`}
      emphasis={isNarrow ? "strong" : "large"}
      numberOfLines={2}
      leading={<ListTile list={list} />}
      {...rowProps}
      style={[styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 14 } });
