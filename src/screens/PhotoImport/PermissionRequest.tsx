import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { translate } from "@/locales/translate";

import { ImportLayout } from "./ImportLayout";
import { ImportMessage } from "./ImportMessage";
import { Landscape } from "./Landscape";
import { PhotoFan } from "./PhotoFan";

const ASSURANCES = [
  { key: "choose", icon: CircleCheck },
  { key: "details", icon: MapPin },
  { key: "readOnly", icon: ShieldCheck },
] as const;

export function PermissionRequest({ onContinue }: { onContinue: () => void }): ReactElement {
  return (
    <ImportLayout
      footer={<Button label={translate("photos.request.action")} onPress={onContinue} />}
    >
      <ImportMessage
        picture={
          <PhotoFan>
            <Landscape name="coast" />
            <Landscape name="mountains" />
            <Landscape name="hills" />
          </PhotoFan>
        }
        title={translate("photos.request.title")}
        message={translate("photos.request.message")}
      >
        <Card>
          {ASSURANCES.map(({ key, icon }) => (
            <Row
              key={key}
              leading={<IconTile icon={icon} />}
              title={translate(`photos.request.${key}`)}
            />
          ))}
        </Card>
      </ImportMessage>
    </ImportLayout>
  );
}
