import Gift from "lucide-react-native/icons/gift";
import Merge from "lucide-react-native/icons/merge";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { translate } from "@/locales/translate";

const BENEFITS = [
  { name: "free", icon: Gift },
  { name: "private", icon: ShieldCheck },
  { name: "merge", icon: Merge },
] as const;

export function BenefitsCard(): ReactElement {
  return (
    <Card>
      {BENEFITS.map(({ name, icon }) => (
        <Row
          key={name}
          emphasis="strong"
          title={translate(`sync.benefits.${name}.title`)}
          subtitle={translate(`sync.benefits.${name}.detail`)}
          leading={<IconTile icon={icon} />}
        />
      ))}
    </Card>
  );
}
