import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { WrapRow } from "@/components/layout/WrapRow";
import { useTranslator } from "@/hooks/useTranslator";
import type { RootNavigation } from "@/types/navigation";
import type { Section } from "@/types/sections";

interface ResultsFooterProps {
  lookupId: string;
  sections: readonly Section[];
  onReadLabel: () => void;
}

/** Most barcodes are unknown, so reading the label is the main action until there is one. */
export function ResultsFooter({
  lookupId,
  sections,
  onReadLabel,
}: ResultsFooterProps): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation<RootNavigation>();
  const needsLabel = sections.some(lacksIngredientList);

  return (
    <BottomBar>
      <WrapRow>
        <Button
          variant={needsLabel ? "secondary" : "primary"}
          icon="text-box-outline"
          label={t("results.explain")}
          onPress={() => navigation.navigate("Explanation", { lookupId })}
          style={styles.explain}
        />
        {needsLabel && (
          <Button
            icon="text-recognition"
            label={t("common.readLabel")}
            onPress={onReadLabel}
            style={styles.readLabel}
          />
        )}
      </WrapRow>
    </BottomBar>
  );
}

function lacksIngredientList({ state, gaps }: Section): boolean {
  return (
    state !== "pending" &&
    gaps.some(({ reason }) => reason === "noIngredientText" || reason === "textWithoutList")
  );
}

const styles = StyleSheet.create({
  explain: { flexGrow: 1 },
  readLabel: { flexGrow: 8 },
});
