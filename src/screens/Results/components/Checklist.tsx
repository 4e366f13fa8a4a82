import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { CheckboxIcon } from "@/components/forms/CheckboxIcon";
import { ListGroup } from "@/components/layout/ListGroup";
import { Text } from "@/components/typography/Text";
import { BUTTON_HEIGHT, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useAllergenProfile } from "@/hooks/useAllergenProfile";
import { useTranslator } from "@/hooks/useTranslator";
import { getChecklistItems } from "@/lookup/checklist";
import { toggleChecklistItem } from "@/lookup/lookupUpdates";
import type { Lookup } from "@/types/lookup";

import { ResultBlock } from "./ResultBlock";

export function Checklist({ lookup }: { lookup: Lookup }): ReactElement {
  const { t, language } = useTranslator();
  const { lookups } = useServices();
  const items = getChecklistItems(lookup, useAllergenProfile());

  function toggleItem(itemId: string): void {
    void lookups.updateLookup(lookup.id, (current) => toggleChecklistItem(current, itemId));
  }

  return (
    <ResultBlock title={t("results.checklist")}>
      <ListGroup>
        {items.map(({ id, text }) => {
          const isChecked = lookup.checklistState[id] === true;
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={text[language]}
              onPress={() => toggleItem(id)}
              style={styles.row}
            >
              <CheckboxIcon isChecked={isChecked} checkedColor="text" />
              <Text variant="label" style={styles.text}>
                {text[language]}
              </Text>
            </Touchable>
          );
        })}
      </ListGroup>
    </ResultBlock>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
