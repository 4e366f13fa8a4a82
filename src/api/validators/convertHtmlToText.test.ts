import { convertHtmlToText } from "./convertHtmlToText";

it.each([
  ["removes tags and attributes", '<a title="a>b">밀가루</a>, <span>설탕</span>', "밀가루, 설탕"],
  ["decodes entities", "밀,&nbsp;M&amp;M &#xB545;콩", "밀, M&M 땅콩"],
  ["joins a word split by inline tags", "<b>땅</b><span>콩</span>", "땅콩"],
  ["separates block elements", "wheat<p>(USA)</p>, egg<br>milk", "wheat (USA), egg\nmilk"],
  ["drops style rules", "<style>p { color: wheat }</style>쌀", "쌀"],
  ["keeps angle brackets that are not tags", "<면> 소금 <2%, 땅콩", "<면> 소금 <2%, 땅콩"],
  ["keeps the text of an unclosed tag", "<span>밀, <a>땅콩", "밀, 땅콩"],
])("%s", (_, html, expectedText) => {
  expect(convertHtmlToText(html)).toBe(expectedText);
});
