import { useState } from "react";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/buttons/Button";
import { useSnackbar } from "@/components/feedback/SnackbarHost";
import { QueryField } from "@/components/forms/QueryField";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Footnote } from "@/components/typography/Footnote";
import { useAllergenProfile } from "@/hooks/useAllergenProfile";
import { useQueryField } from "@/hooks/useQueryField";
import { useStartLookup } from "@/hooks/useStartLookup";
import { useTranslator } from "@/hooks/useTranslator";
import { isProfileEmpty } from "@/lookup/allergenProfile";
import type { RecentQuery } from "@/lookup/history";
import type { TypedQueryKind } from "@/lookup/parseQuery";
import type { HomeTabProps } from "@/types/navigation";

import { QueryKindControl } from "./components/QueryKindControl";
import { RecentQueries } from "./components/RecentQueries";

export function TypeScreen({ navigation }: HomeTabProps<"Type">): ReactElement {
  const { t } = useTranslator();
  const profile = useAllergenProfile();
  const showSnackbar = useSnackbar();
  const [kind, setKind] = useState<TypedQueryKind>("name");
  const { fieldProps, submitQuery } = useQueryField(kind);
  const startLookup = useStartLookup((params) => {
    Keyboard.dismiss();
    fieldProps.onChangeText("");
    navigation.navigate("Results", params);
  });

  function submitLookup(): void {
    const request = submitQuery();
    if (request) startLookup(request);
  }

  function fillField(recentQuery: RecentQuery): void {
    setKind(recentQuery.kind);
    fieldProps.onChangeText(recentQuery.query);
  }

  function selectRecentQuery(recentQuery: RecentQuery): void {
    const query = fieldProps.value;
    fillField(recentQuery);
    if (query === "" || query === recentQuery.query) return;
    showSnackbar({
      message: t("home.type.replaced"),
      action: { label: t("common.undo"), onPress: () => fillField({ kind, query }) },
    });
  }

  return (
    <ScrollBody>
      <QueryKindControl kind={kind} onChange={setKind} />
      {/* The key remounts the input, because iOS cannot switch `multiline` on a mounted one. */}
      <QueryField
        key={kind}
        kind={kind}
        {...fieldProps}
        onSubmitEditing={kind === "name" ? submitLookup : undefined}
      />
      <Button icon="magnify" label={t("common.lookUp")} onPress={submitLookup} />
      <Footnote icon={kind === "name" ? "lightbulb-outline" : "lock-outline"}>
        {t(`home.type.hint.${kind}`)}
      </Footnote>
      <RecentQueries onSelect={selectRecentQuery} />
      {isProfileEmpty(profile) && (
        <ListGroup>
          <ListRow
            icon="peanut-outline"
            title={t("home.profilePrompt.title")}
            subtitle={t("home.profilePrompt.body")}
            onPress={() => navigation.navigate("AllergenProfile")}
          />
        </ListGroup>
      )}
    </ScrollBody>
  );
}
