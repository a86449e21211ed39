import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createStyles } from "@/theme/createStyles";

type CardProps = {
  children: ReactNode;
  /** Pads the content and draws no dividers. By default each child is a row with a divider. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, isPadded = false, style }: CardProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.segment, styles.first, styles.last, isPadded && styles.padded, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && !isPadded && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

type CardSegmentProps = Omit<CardProps, "isPadded"> & { isFirst: boolean; isLast: boolean };

/** One row of a card in a virtualised list, where the rows have no common parent. */
export function CardSegment({ children, isFirst, isLast, style }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  segment: {
    overflow: "hidden",
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  padded: { padding: 14, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
