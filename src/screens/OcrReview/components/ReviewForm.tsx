import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { DiscardGuard } from "@/components/feedback/DiscardGuard";
import { TextField } from "@/components/forms/TextField";
import { BottomBar } from "@/components/layout/BottomBar";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { WrapRow } from "@/components/layout/WrapRow";
import { Footnote } from "@/components/typography/Footnote";
import { MAX_QUERY_LENGTH } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useQueryField } from "@/hooks/useQueryField";
import { useTranslator } from "@/hooks/useTranslator";
import type { RootStackParams } from "@/types/navigation";

import { useFieldScroll } from "../hooks/useFieldScroll";
import { useSubmitLabelText } from "../hooks/useSubmitLabelText";
import { ChipEditor } from "./ChipEditor";
import { LabelPhoto } from "./LabelPhoto";
import { RetakeButton } from "./RetakeButton";

type ReviewFormProps = RootStackParams["OcrReview"] & {
  /** Empty when the user types the label instead. */
  recognizedText: string;
};

export function ReviewForm({ photoUri, lookupId, recognizedText }: ReviewFormProps): ReactElement {
  const { t } = useTranslator();
  const { fieldProps, submitQuery } = useQueryField("ingredient", recognizedText);
  const { submitRequest, isSubmitted } = useSubmitLabelText(lookupId);
  const { scrollProps, fieldContainerProps, scrollToField } = useFieldScroll();
  useAnnouncement(t("scan.review.compareAdvice"));

  function submitText(): void {
    const request = submitQuery();
    if (request) submitRequest(request);
    else scrollToField();
  }

  return (
    <>
      <ScrollBody {...scrollProps}>
        <LabelPhoto photoUri={photoUri} />
        <View {...fieldContainerProps} style={styles.field}>
          <TextField
            multiline
            label={t(
              recognizedText ? "scan.review.recognizedText" : "common.lookupKind.ingredient",
            )}
            lengthLimit={MAX_QUERY_LENGTH}
            {...fieldProps}
          />
          <Footnote icon="information-outline">{t("scan.review.compareAdvice")}</Footnote>
        </View>
        <ChipEditor text={fieldProps.value} onChangeText={fieldProps.onChangeText} />
        <Footnote icon="lock-outline">{t("scan.review.privacy")}</Footnote>
      </ScrollBody>
      <BottomBar>
        <WrapRow>
          <RetakeButton style={styles.retake} />
          <Button
            icon="magnify"
            label={t("common.lookUp")}
            onPress={submitText}
            style={styles.lookUp}
          />
        </WrapRow>
      </BottomBar>
      <DiscardGuard hasUnsavedInput={fieldProps.value !== recognizedText && !isSubmitted} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  retake: { flexGrow: 1 },
  lookUp: { flexGrow: 8 },
});
