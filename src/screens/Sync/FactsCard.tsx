import Gift from "lucide-react-native/icons/gift";
import LogOut from "lucide-react-native/icons/log-out";
import Merge from "lucide-react-native/icons/merge";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { translate } from "@/locales/translate";

const FACTS = {
  signIn: [
    { name: "free", icon: Gift },
    { name: "private", icon: ShieldCheck },
    { name: "merge", icon: Merge },
  ],
  anotherJournal: [
    { name: "ifMerged", icon: Merge },
    { name: "ifDeclined", icon: LogOut },
  ],
} as const;

/** What the user should know before the decision that the footer offers. */
export function FactsCard({ topic }: { topic: keyof typeof FACTS }): ReactElement {
  return (
    <Card>
      {FACTS[topic].map(({ name, icon }) => (
        <Row
          key={name}
          emphasis="strong"
          title={translate(`sync.facts.${name}.title`)}
          subtitle={translate(`sync.facts.${name}.detail`)}
          leading={<IconTile icon={icon} />}
        />
      ))}
    </Card>
  );
}
