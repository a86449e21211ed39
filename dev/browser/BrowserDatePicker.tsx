import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";
import { isToday } from "date-fns/isToday";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import type { LucideIcon } from "lucide-react-native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { formatLongDate, toCalendarDate, toLocalNoon } from "@/lib/calendarDate";
import type { DatePickerProps } from "@/services/DatePicker";
import { createStyles } from "@/theme/createStyles";

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;
const MAX_FONT_SCALE = 1.2;

/** Stands in for the inline calendar of iOS. */
export function BrowserDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(toLocalNoon(value)));
  const days = Array.from({ length: DAYS_PER_WEEK * WEEK_COUNT }, (_, index) =>
    addDays(startOfISOWeek(month), index),
  );

  function renderStepButton(icon: LucideIcon, label: string, monthCount: number): ReactElement {
    const showMonth = () => setMonth(addMonths(month, monthCount));
    return <IconButton variant="plain" icon={icon} label={label} onPress={showMonth} />;
  }

  function renderDay(day: Date): ReactElement {
    const date = toCalendarDate(day);
    const isSelected = date === value;
    const unselectedColor = isToday(day) ? "accent" : "text";
    if (!isSameMonth(day, month)) return <View key={date} style={styles.cell} />;

    return (
      <Pressable
        key={date}
        role="radio"
        aria-label={formatLongDate(date)}
        aria-checked={isSelected}
        onPress={() => onChange(date)}
        style={styles.cell}
      >
        <View style={[styles.day, isSelected && styles.selectedDay]}>
          <Text
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            color={isSelected ? "onAccent" : unselectedColor}
            weight={isSelected || isToday(day) ? "semibold" : "regular"}
          >
            {day.getDate()}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        {renderStepButton(ChevronsLeft, "Previous year", -12)}
        {renderStepButton(ChevronLeft, "Previous month", -1)}
        <Text
          weight="semibold"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.month}
        >
          {format(month, "MMM yyyy")}
        </Text>
        {renderStepButton(ChevronRight, "Next month", 1)}
        {renderStepButton(ChevronsRight, "Next year", 12)}
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <View key={day.getDay()} style={[styles.cell, styles.weekday]}>
            <Text variant="micro" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {format(day, "EEE").toUpperCase()}
            </Text>
          </View>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  header: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "14.28%", height: 44, alignItems: "center", justifyContent: "center" },
  weekday: { height: 28 },
  day: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedDay: { backgroundColor: colors.accent },
}));
