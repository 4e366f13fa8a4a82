import type { ReactElement } from "react";

import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { LOOKUP_KIND_ICONS } from "@/components/media/icons";
import { useLookupListQuery } from "@/hooks/useLookups";
import { useTranslator } from "@/hooks/useTranslator";
import { getRecentQueries } from "@/lookup/history";
import type { RecentQuery } from "@/lookup/history";

export function RecentQueries({
  onSelect,
}: {
  onSelect: (query: RecentQuery) => void;
}): ReactElement | null {
  const { t } = useTranslator();
  const recentQueries = getRecentQueries(useLookupListQuery().data ?? []);
  if (recentQueries.length === 0) return null;

  return (
    <ListGroup title={t("home.type.recent")}>
      {recentQueries.map(({ kind, query }) => (
        <ListRow
          key={`${kind}/${query}`}
          icon={LOOKUP_KIND_ICONS[kind]}
          title={query}
          subtitle={t(`common.lookupKind.${kind}`)}
          maxLineCount={1}
          trailingIcon="arrow-top-left"
          onPress={() => onSelect({ kind, query })}
        />
      ))}
    </ListGroup>
  );
}
