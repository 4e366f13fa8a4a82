import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { DiscardGuard } from "@/components/feedback/DiscardGuard";
import { QueryField } from "@/components/forms/QueryField";
import { BottomBar } from "@/components/layout/BottomBar";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Footnote } from "@/components/typography/Footnote";
import { Text } from "@/components/typography/Text";
import { useServices } from "@/contexts/ServicesContext";
import { useQueryField } from "@/hooks/useQueryField";
import { useTranslator } from "@/hooks/useTranslator";
import { getLookupTitle } from "@/lookup/describeLookup";
import type { Lookup } from "@/types/lookup";

interface IngredientEntryFormProps {
  lookup: Lookup;
  textIndex: number | undefined;
}

export function IngredientEntryForm({ lookup, textIndex }: IngredientEntryFormProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const navigation = useNavigation();
  const { lookupRunner } = useServices();
  const storedText = textIndex === undefined ? "" : lookup.userTexts[textIndex]?.text;
  const { fieldProps, submitQuery } = useQueryField("ingredient", storedText);
  const {
    mutate: storeText,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: (text: string) => lookupRunner.setUserText(lookup.id, text, textIndex),
  });

  // Leaves in an effect, after DiscardGuard has rendered with the text stored.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function submitText(): void {
    const request = submitQuery();
    if (request) storeText(request.query);
  }

  return (
    <>
      <ScrollBody>
        <Text variant="heading" numberOfLines={2}>
          {getLookupTitle(lookup, translator)}
        </Text>
        <QueryField kind="ingredient" autoFocus {...fieldProps} />
        <Footnote icon="lock-outline">{t("home.type.hint.ingredient")}</Footnote>
      </ScrollBody>
      <BottomBar>
        <Button
          icon="magnify"
          label={t("common.lookUp")}
          isLoading={isPending || isSuccess}
          onPress={submitText}
        />
      </BottomBar>
      <DiscardGuard hasUnsavedInput={!isSuccess && fieldProps.value !== storedText} />
    </>
  );
}
