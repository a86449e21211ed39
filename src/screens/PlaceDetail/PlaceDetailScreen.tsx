import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/Screen";
import type { Place } from "@/db/records";
import { PlaceNotFound } from "@/features/places/PlaceNotFound";
import { usePlace } from "@/features/places/usePlace";
import { createStyles } from "@/theme/createStyles";
import { RADII } from "@/theme/tokens";

import { LocationCard } from "./LocationCard";
import { MapTiles } from "./MapTiles";
import { PlaceActions } from "./PlaceActions";
import { PlaceHero } from "./PlaceHero";
import { PlaceSummary } from "./PlaceSummary";
import { TOP_BAR_HEIGHT, TopBar } from "./TopBar";

const HERO_HEIGHT_RATIO = { photo: 0.3, placeholder: 0.25 };

export function PlaceDetailScreen(): ReactElement {
  const livePlace = usePlace(useLocalSearchParams<{ id: string }>().id);
  // A place deleted here stays drawn while the screen slides away.
  const [deletedPlace, setDeletedPlace] = useState<Place>();
  const place = livePlace ?? deletedPlace;
  if (!place) return <PlaceNotFound />;

  function closeAfterDeletion(): void {
    setDeletedPlace(place);
    router.back();
  }

  return <PlaceDetail place={place} onDeleted={closeAfterDeletion} />;
}

function PlaceDetail({ place, onDeleted }: { place: Place; onDeleted(): void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [isHeroHidden, setIsHeroHidden] = useState(false);

  const heroBodyHeight = windowHeight * HERO_HEIGHT_RATIO[place.photoId ? "photo" : "placeholder"];
  const heroScrollDistance = heroBodyHeight - TOP_BAR_HEIGHT - RADII.sheet;

  return (
    <Screen isEdgeToEdge isScrollable={false}>
      <TopBar title={place.title} isSolid={isHeroHidden}>
        <PlaceActions place={place} isOverHero={!isHeroHidden} onDeleted={onDeleted} />
      </TopBar>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsHeroHidden(event.nativeEvent.contentOffset.y > heroScrollDistance)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <PlaceHero place={place} height={insets.top + heroBodyHeight} />
        <View style={styles.body}>
          <PlaceSummary place={place} />
          <MapTiles place={place} />
          <LocationCard place={place} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  body: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
