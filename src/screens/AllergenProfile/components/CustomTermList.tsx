import { useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { Icon } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { BUTTON_HEIGHT, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useTranslator } from "@/hooks/useTranslator";
import type { CustomTerm } from "@/types/allergens";

import { CustomTermForm } from "./CustomTermForm";

export function CustomTermList({ terms }: { terms: readonly CustomTerm[] }): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  /** The open sheet. It has no `term` while adding one. */
  const [editor, setEditor] = useState<{ term?: CustomTerm }>();

  function closeEditor(): void {
    setEditor(undefined);
  }

  return (
    <>
      <ListGroup title={t("settings.profile.customTerms")}>
        {terms.map((term) => (
          <ListRow
            key={term.id}
            title={term.label}
            subtitle={
              term.synonyms.length > 0
                ? t("settings.profile.synonyms", { names: term.synonyms.join(", ") })
                : undefined
            }
            maxLineCount={2}
            trailingIcon="pencil-outline"
            onPress={() => setEditor({ term })}
          />
        ))}
        <Touchable
          aria-label={t("settings.profile.add")}
          onPress={() => setEditor({})}
          style={styles.addRow}
        >
          <Icon name="plus" size={22} color={colors.primary} />
          <Text weight="semibold" color="primary">
            {t("settings.profile.add")}
          </Text>
        </Touchable>
      </ListGroup>
      {editor && (
        <Sheet
          title={t(editor.term ? "settings.profile.edit" : "settings.profile.add")}
          onClose={closeEditor}
        >
          <CustomTermForm term={editor.term} onClose={closeEditor} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
  },
});
