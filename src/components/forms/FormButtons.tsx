import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";

interface FormButtonsProps {
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
}

/** Cancel and submit in one row, which keeps a sheet short enough to fit above the keyboard. */
export function FormButtons({ submitLabel, onSubmit, onCancel }: FormButtonsProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t("common.cancel")}
        onPress={onCancel}
        style={styles.button}
      />
      <Button label={submitLabel} onPress={onSubmit} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  button: { flex: 1 },
});
