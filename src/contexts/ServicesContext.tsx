import { MutationCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useState } from "react";
import type { PropsWithChildren, ReactElement } from "react";

import type { Services } from "@/types/services";

import { createAppServices } from "./appServices";
import type { AppServices } from "./appServices";

const ServicesContext = createContext<AppServices | undefined>(undefined);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [appServices] = useState(() => createAppServices(services));
  const [queryClient] = useState(() => createQueryClient(appServices));
  return (
    <ServicesContext value={appServices}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesProvider");
  return services;
}

/** Queries read, and mutations write, local storage, so neither pauses offline nor retries. */
function createQueryClient({ writeErrors }: AppServices): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({ onError: () => writeErrors.emit() }),
  });
}
