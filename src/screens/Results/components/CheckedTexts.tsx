import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextButton } from "@/components/buttons/TextButton";
import { ListGroup } from "@/components/layout/ListGroup";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useTranslator } from "@/hooks/useTranslator";
import { getTextSegments } from "@/lookup/highlights";
import type { TextSegment } from "@/lookup/highlights";
import { getLabelTexts } from "@/lookup/labelTexts";
import type { Lookup } from "@/types/lookup";
import type { Section } from "@/types/sections";

import type { GapActions } from "../hooks/useGapActions";
import { ResultBlock } from "./ResultBlock";

interface CheckedTextsProps {
  lookup: Lookup;
  sections: readonly Section[];
  actions: GapActions;
}

export function CheckedTexts({
  lookup,
  sections,
  actions,
}: CheckedTextsProps): ReactElement | null {
  const { t } = useTranslator();
  const texts = getLabelTexts(lookup);
  if (texts.length === 0) return null;

  const signals = sections.flatMap((section) => section.signals);
  // Hazard needs nothing but the text, so its gaps say whether the text could be checked.
  const wasChecked = sections.some(
    ({ category, gaps }) => category === "hazard" && gaps.length === 0,
  );

  return (
    <ResultBlock
      title={t(wasChecked ? "results.checkedText.title" : "results.checkedText.uncheckedTitle")}
    >
      <View>
        <ListGroup>
          {texts.map((text) => {
            const { id, kind, provenance, userTextIndex } = text;
            return (
              <View
                key={id}
                style={[styles.entry, userTextIndex !== undefined && styles.editableEntry]}
              >
                <Text variant="caption" weight="semibold" color="muted">
                  {`${t(`results.checkedText.kind.${kind}`)} · ${t(`results.source.${provenance.sourceId}`)}`}
                </Text>
                <HighlightedText segments={getTextSegments(text, signals)} />
                {userTextIndex !== undefined && (
                  <TextButton
                    icon="pencil-outline"
                    label={t("results.checkedText.edit")}
                    onPress={() => actions.editText(userTextIndex)}
                  />
                )}
              </View>
            );
          })}
        </ListGroup>
        <TextButton
          icon="text-recognition"
          label={t("results.checkedText.add")}
          onPress={actions.readLabel}
        />
      </View>
    </ResultBlock>
  );
}

function HighlightedText({ segments }: { segments: readonly TextSegment[] }): ReactElement {
  const colors = useColors();
  return (
    <Text selectable>
      {segments.map(({ start, text, category }) =>
        category ? (
          <Text
            key={start}
            weight="semibold"
            color={category}
            style={[styles.highlight, { backgroundColor: colors[`${category}Tint`] }]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.xs, padding: SPACING.lg },
  editableEntry: { paddingBottom: SPACING.xs },
  highlight: { textDecorationLine: "underline" },
});
