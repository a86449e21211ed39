import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/Screen";
import { createStyles } from "@/theme/createStyles";

import { PlaceList, type PlaceListProps } from "./PlaceList";

type PlaceListScreenProps = Omit<PlaceListProps, "onScroll"> & {
  /** Appears in the top bar once the heading has scrolled out of view. */
  title: string;
  onBack: () => void;
  actions?: ReactNode;
};

const HEADING_HEIGHT = 48;

export function PlaceListScreen({
  title,
  onBack,
  actions,
  ...listProps
}: PlaceListScreenProps): ReactElement {
  const styles = useStyles();
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      title={isHeadingHidden ? title : undefined}
      onBack={onBack}
      actions={actions}
    >
      <PlaceList
        {...listProps}
        onScroll={({ nativeEvent }) =>
          setIsHeadingHidden(nativeEvent.contentOffset.y > HEADING_HEIGHT)
        }
      />
      {isHeadingHidden && <View style={styles.divider} />}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: { position: "absolute", width: "100%", height: 1, backgroundColor: colors.border },
}));
