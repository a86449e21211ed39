import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "@/theme/createStyles";

import { BodyLayout } from "./BodyLayout";
import { Header, type HeaderProps } from "./Header";

type ScreenProps = HeaderProps & {
  children: ReactNode;
  footer?: ReactNode;
  /** `false` gives an unpadded, fixed body, for a virtualised list or a map. */
  isScrollable?: boolean;
  /** The tab bar already clears the home bar. Defaults to `hasLargeTitle`. */
  hasTabBar?: boolean;
  /** Lets the body run under the status bar, for a screen that opens with a picture. */
  isEdgeToEdge?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  children,
  footer,
  isScrollable,
  hasTabBar,
  isEdgeToEdge = false,
  contentStyle,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, hasLargeTitle, onBack, onClose, actions } = headerProps;
  const hasHeader = [title, onBack, onClose, actions].some(Boolean);
  const bottomInset = (hasTabBar ?? hasLargeTitle) ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, !isEdgeToEdge && { paddingTop: insets.top }]}>
      {hasHeader && <Header {...headerProps} />}
      <BodyLayout
        footer={footer}
        bottomInset={bottomInset}
        isScrollable={isScrollable}
        contentStyle={contentStyle}
      >
        {children}
      </BodyLayout>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
