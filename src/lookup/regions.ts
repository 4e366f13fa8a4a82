import provinceData from "@/data/provinces.json";
import type { Coordinates } from "@/types/location";
import type { Signal } from "@/types/signals";

const KILOMETERS_PER_DEGREE = 111;
/** A position further than this from every listed city is outside Korea. */
const MAX_CITY_DISTANCE_KM = 45;

/** Returns the province of the nearest listed city. */
export function findProvinceCode(position: Coordinates): string | undefined {
  let nearestCode: string | undefined;
  let nearestDistanceKm = MAX_CITY_DISTANCE_KM;
  for (const { code, cities } of provinceData.provinces) {
    const distanceKm = Math.min(...cities.map((city) => getDistanceKm(position, city)));
    if (distanceKm < nearestDistanceKm) {
      nearestCode = code;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestCode;
}

/** The equirectangular approximation, which is accurate over a province. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((to.latitude * Math.PI) / 180);
  const degrees = Math.hypot(
    from.latitude - to.latitude,
    (from.longitude - to.longitude) * longitudeScale,
  );
  return degrees * KILOMETERS_PER_DEGREE;
}

/** A notice's province is that of the business's address, not where the product was sold. */
export function isFromProvince(signal: Signal, provinceCode: string | undefined): boolean {
  const address = signal.category === "recall" ? signal.notice.address : undefined;
  const province = provinceData.provinces.find(({ code }) => code === provinceCode);
  if (!address || !province) return false;
  return province.addressPrefixes.some((prefix) => address.startsWith(prefix));
}

/** Moves the province's notices to the front. It never removes a signal. */
export function sortByProvince(
  signals: readonly Signal[],
  provinceCode: string | undefined,
): Signal[] {
  return [
    ...signals.filter((signal) => isFromProvince(signal, provinceCode)),
    ...signals.filter((signal) => !isFromProvince(signal, provinceCode)),
  ];
}
