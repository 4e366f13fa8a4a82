import type { ScannedCode } from "@/types/camera";
import type { Unsubscribe } from "@/types/common";
import { createEmitter } from "@/utils/createEmitter";
import type { Emitter } from "@/utils/createEmitter";

import { SAMPLE_PRODUCTS } from "../sources/sampleProducts";
import type { SampleProduct } from "../sources/sampleProducts";

export const SCENE_COLORS = { center: "#5A5140", edge: "#1B1A17", pack: "#ECE7DA" };

/** What the stand-in camera points at. It outlives a preview, so Retake shows the same pack. */
export interface CameraScene {
  getProduct: () => SampleProduct;
  setProduct: (product: SampleProduct) => void;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Emits once for each frame in which a code is read. */
  codeReads: Emitter<ScannedCode>;
}

export function createCameraScene(): CameraScene {
  const [firstProduct] = SAMPLE_PRODUCTS;
  if (!firstProduct) throw new Error("SAMPLE_PRODUCTS is empty");
  let currentProduct = firstProduct;
  const changes = createEmitter();
  return {
    getProduct: () => currentProduct,
    setProduct: (product) => {
      currentProduct = product;
      changes.emit();
    },
    subscribe: changes.subscribe,
    codeReads: createEmitter<ScannedCode>(),
  };
}
