/** The publisher's page for each source. */
export const OFFICIAL_URLS = {
  productInfo: "https://foodqr.kr",
  rawMaterial:
    "https://www.foodsafetykorea.go.kr/portal/specialinfo/searchInfoProduct.do?menu_grp=MENU_NEW04&menu_no=2815",
  recall:
    "https://www.foodsafetykorea.go.kr/portal/fooddanger/suspension.do?menu_grp=MENU_NEW02&menu_no=2713",
  importBlock:
    "https://www.foodsafetykorea.go.kr/portal/fooddanger/foodDirectImportBlockRawIrdnt.do",
};
