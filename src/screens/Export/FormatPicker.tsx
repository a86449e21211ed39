import Braces from "lucide-react-native/icons/braces";
import MapPinned from "lucide-react-native/icons/map-pinned";
import Table from "lucide-react-native/icons/table";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Pressable } from "@/components/Pressable";
import { RadioMark } from "@/components/RadioMark";
import { Row } from "@/components/Row";
import { EXPORT_EXTENSIONS, type ExportExtension } from "@/features/export/createExportSource";
import { playSelectionHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";

const ICONS = { csv: Table, gpx: MapPinned, json: Braces };

interface FormatPickerProps {
  value: ExportExtension;
  onChange(value: ExportExtension): void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactElement {
  function selectFormat(extension: ExportExtension): void {
    playSelectionHaptic();
    onChange(extension);
  }

  return (
    <View role="radiogroup" aria-label={translate("dataExport.format")}>
      <Card>
        {EXPORT_EXTENSIONS.map((extension) => (
          <Pressable
            key={extension}
            role="radio"
            aria-checked={extension === value}
            feedback="highlight"
            onPress={() => selectFormat(extension)}
          >
            <Row
              emphasis="strong"
              title={translate(`dataExport.formats.${extension}.name`)}
              subtitle={translate(`dataExport.formats.${extension}.description`)}
              leading={<IconTile icon={ICONS[extension]} size={40} />}
              trailing={<RadioMark isSelected={extension === value} />}
            />
          </Pressable>
        ))}
      </Card>
    </View>
  );
}
