import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TextButton } from "@/components/buttons/TextButton";
import { WrapRow } from "@/components/layout/WrapRow";
import { SPACING } from "@/constants/theme";
import { useNetworkState } from "@/hooks/useNetworkState";
import { useTranslator } from "@/hooks/useTranslator";
import { wasUnreachable } from "@/lookup/lookupStatus";
import { getCandidates } from "@/lookup/products";
import type { Lookup } from "@/types/lookup";
import { SOURCE_IDS } from "@/types/sources";

import type { GapActions } from "../hooks/useGapActions";

interface LookupLinksProps {
  lookup: Lookup;
  actions: GapActions;
}

/** The corrections that apply to the whole lookup rather than to one section. */
export function LookupLinks({ lookup, actions }: LookupLinksProps): ReactElement {
  const { t } = useTranslator();
  const { isOnline } = useNetworkState();
  const { kind, productId, userName, sourceStatuses } = lookup;
  const unreachedSourceIds = SOURCE_IDS.filter((sourceId) =>
    wasUnreachable(sourceStatuses[sourceId]),
  );
  const isNameEditable = userName !== undefined || (kind === "name" && !productId);

  return (
    <WrapRow style={styles.links}>
      {getCandidates(lookup).length > 0 && (
        <TextButton
          icon="swap-horizontal"
          label={t(productId ? "results.changeProduct" : "results.gap.productNotSelected.action")}
          onPress={actions.pickProduct}
        />
      )}
      {isNameEditable && (
        <TextButton
          icon="pencil-outline"
          label={t("results.editName")}
          onPress={actions.enterName}
        />
      )}
      {isOnline && unreachedSourceIds.length > 0 && (
        <TextButton
          icon="refresh"
          label={t("results.retryUnreached")}
          onPress={() => actions.retrySources(unreachedSourceIds)}
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: SPACING.lg, rowGap: 0 },
});
