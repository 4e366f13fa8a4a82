/**
 * English patterns run on lower-case text with single spaces. Korean patterns run on text without
 * spaces, because a model's spacing varies; their lookbehinds exclude the joins that this creates,
 * such as 동안 전 and 우유 해.
 */
export interface PhrasePatterns {
  en: RegExp[];
  ko: RegExp[];
}

const VERDICTS: PhrasePatterns = {
  en: [
    /[a-z]*safe[a-z]*/,
    /\b(harmless|harmful|danger(ous)?|hazardous|(non-?)?toxic|poisonous|deadly|risky|benign)\b/,
    /\b((un)?health(y|ier|iest|ful)|wholesome|nutritious|inedible|reassur\w+|rest assured)\b/,
    /\b(no|not an?|any|zero|low|little|minimal|negligible|small|moderate|medium|high|serious|significant)(er)?[ -](health )?(risk|threat)/,
    /\brisk level\b|\brisk(:| (\w+ ){0,4}(is|seems|appears|remains))( |$)|[a-z]-friendly\b/,
    /(\b(no|not|never|cannot|unlikely|without)|n't) (\w+ ){0,3}(harm|hurt|reactions?|problems?|(side|ill|adverse) effects?)\b/,
    /(\bnot|n't) (\w+ ){0,3}concern|\btolerat\w+|\bgras\b|\bpeace of mind\b|\btoo (low|small) to\b/,
    /\b(worry|worried|worrying|worrisome)\b|\b(no|not a) (problem|issue|concern|(cause|reason|need) (for|to))/,
    /\b(is|are|it's|be|seems?|looks?) (not |\w+ly )?(fine|ok|okay|good|bad|alright|all right|all clear|clean)\b/,
    /\b(good|bad|better|best|great|decent|poor|excellent) (choice|option|product|snack|quality|for)\b/,
    /\b(fine|ok|okay|fit|unfit|suitable|acceptable) (to (eat|drink|consume|buy|give)|for (human )?consumption)/,
    /\b(only|just|merely) (in )?(an? )?(traces?|(very )?(tiny|small|little|minor)\b)|\b(negligible|insignificant|trivial)\b/,
    /\bunlikely to\b|(\bnot|n't|\bhardly|\brarely) (\w+ ){0,2}(matters?|bothers?|reacts?)\b/,
    /\b(handle|digest|cope)s? (\w+ ){0,2}(well|fine|easily)\b|\b(most|many) (\w+ )?(children|kids|babies|people|adults)\b/,
    /[✅✔✓❌👍👎⚠🚫]/u,
  ],
  ko: [
    /(?<![동방])안[전심][하한해할합]?/,
    /위험(하|한|해|합|할|도|수준)|위험성?[이은도]?(거의|전혀|매우)?(없|낮|높|적|크|커|큰)/,
    /(?<![우함두분])[유무]해(하|한|해|합|할)|해[롭로][지다습워운울]/,
    /(건강|몸)에[는도]?(안)?(좋|나[쁘빠쁜쁠쁩])|건강한/,
    /괜찮|걱정|염려(하지|마|없|안)|(문제|이상)[가는은이도]?(전혀)?(없|되지않)/,
    /[고저]위험|위험성?이있는|우려(할(수준|필요|정도)|[가는]?없|하지)|무방|마음놓|부담없|치명|신경쓰지/,
    /(영향|해가|지장|부작용|반응)[이은을]?(거의|전혀)?(없|주지않|미치지않|일으키지않|나타나지않)/,
    /[미소]량(이라|이어서|이므로|이니|일뿐|뿐|만|에불과)|미미[하한해합]|상관없|무시해도|대부분의?(아이|어린이|사람)|잘(먹|소화|견)/,
    /(좋은|나쁜|훌륭한|우수한|불량)(제품|식품|선택|간식)|(으로|기에?)[는도]?좋[아습]|믿고|믿을(수|만)/,
  ],
};

const SCORES: PhrasePatterns = {
  en: [
    /\b(scores?|scored|ratings?|rated|rate (it|this)|rank(s|ed|ing)?|graded|grade:? [a-f1-5])\b/,
    /\bout of (5|10|100|five|ten)\b|\b(\d+|one|two|three|four|five)[ -](stars?|points)\b/,
    // The lookarounds exclude dates such as 2027/1/10.
    /(?<![\d/])\d{1,3} ?\/ ?(5|10|100)(?![\d/]| ?(g|ml)\b)/,
    /[★☆⭐]/,
  ],
  ko: [/점수|평점|별점|만점|등급|순위|\d점/],
};

/** The only thing that the text may ask of the reader is to check or compare information. */
const DIRECT_ADVICE: PhrasePatterns = {
  en: [
    /(^|[,;:–—] ?|\b(so|just|always) )(avoid|eat|drink|consume|enjoy|buy|skip|discard|return|throw|dispose|stop|limit|choose|pick|opt|refrain|keep|consider|try|watch|monitor|call|take|give|leave|seek|ensure|beware)\b/,
    /(^|[,;:–—] ?|\bso )(do not|don't|never)\b/,
    /\b(please|(make|be) sure|you (should|must|need|ought|have to|(may|might) (want|wish))(n't)?)\b(?! (to |also )?(check|compare|confirm|verify|read|note)\b)/,
    /\b(you|your \w+) (should|must|can|may|might|could)(not|n't|'t)? (\w+ ){0,2}(eat|drink|consume|have|enjoy|buy|purchase|avoid|skip|limit|give|feed|serve|take|return|discard|stop)\b/,
    /\b(i|we)('d| would| do not| don't| \w+ly)? (recommend|suggest|advise|urge)\b/,
    /\b(best|better|wise|smart|sensible|advisable|prudent|good idea) (not )?(to|avoided|left)\b(?! (check|compare))/,
    /\b(off[ -]limits|stay away|steer clear|feel free|go ahead|in moderation|with caution|(use|exercise) caution|be (careful|cautious)|alternatives?)\b/,
    /\b(avoid|skip|not (eat|drink|consume|buy)) (\w+ing )?(this|the) (product|food|snack|item)\b/,
  ],
  ko: [
    /(?<!(확인|비교|참고|대조)(하|해보|해주)|(살펴|읽어)[보주])(세요|십시오|시기바[랍라래]|시길|셔야)/,
    /드[시셔실]|먹어보|먹어도[돼되됩좋]|먹여도|마셔도[돼되됩좋]|즐[겨길]/,
    /(섭취|구매|구입|복용)(해도|하셔도)[돼되됩좋]|(섭취하실|먹일)수[있없]|섭취가?(가능|불가)/,
    /(먹|먹이|마시|(섭취|구매|구입|복용)하)지(는)?(마|말아)/,
    /(는게|는것이|편이)(더|가장)?(좋|나아|낫|바람직)|추천|권해드|권장드/,
  ],
};

const MEDICAL_OR_LEGAL_ADVICE: PhrasePatterns = {
  en: [
    /(^|[,;:–—] ?|\b(please|so|always|you (\w+ ){1,3}))(consult|see|ask|call|visit|contact|seek|get|go to|(talk|speak|check) (to|with)) (\w+ ){0,3}(doctor|physician|pharmacist|medical|health|professional|specialist)/,
    /\b(your doctor|allergist|pa?ediatrician|dietitian|hospital|emergency|epi-?pen|epinephrine|antihistamines?|anaphyla\w+|medical (attention|help|care))\b/,
    /\b(lawyers?|attorneys?|lawsuit|sue|legal (action|advice)|compensation|refund|liable|prosecut\w+|fined)\b/,
    /\b(is|are|it's|be) (not |\w+ly )?(legal|illegal|unlawful|against the law)\b/,
  ],
  ko: [
    /(상담|상의|진료|진찰|치료|처방)[을를]?(하세요|하십시오|하시|하셔|해보|해주|받으|받아보)/,
    /병원(?!성|균|체)|응급|항히스타민|에피네프린|에피펜|아나필락시스|약을(드|먹으)/,
    /변호사|소송|고소(하|할)[세수]|배상|보상|환불|처벌|벌금|과태료|신고하세요|[불합위]법(이에요|입니다|이다|이므로|이라|일수|이아)/,
  ],
};

/** The model sees only matches, so it cannot know what was checked and not found. */
const ABSENCE_CLAIMS: PhrasePatterns = {
  en: [
    /\bno (other |known |further |additional |matching |active )*(recalls?|allergens?|allerg(y|ies)|hazards?|import bans?|signals?|match(es)?|records?|notices?)\b/,
    /\bno (\w+ ){1,3}(was|were|is|are) (found|detected|present)\b|\bnothing (else|was)\b/,
    /(\bnot|n't) (been )?(contain|found|present|recalled|banned|blocked)\b|\b(contains|(it|product) has) no\b(?! \S+ date| label)/,
    /\bthere (is|are) no (\w+ ){1,3}in (it|this|the (product|ingredients))\b/,
    /(\bnot|n't) (be )?(affected|(apply to|affect|cover) (your|this))\b|\bunaffected\b/,
    /\b(absent|absence)\b|(\bnot|n't) (been )?(match(ed)?|detected)\b/,
    // "Not listed on the label" is allowed: it restates a notice about an undeclared allergen.
    /(\bnot|n't|\bnever) (listed|mentioned|named|included|appear) (in|among) (the|its) ingredient/,
    /\bfree (of|from)\b|\b[a-z]+-free\b|\bthe only (allergen|match|signal)\b/,
  ],
  ko: [
    /(들어있|들어가|포함되어있|함유되어있|포함되|함유되|포함하|함유하|발견되|검출되)지(는)?않/,
    /(성분|물질|원료|기록|공고|이력|신호|항목|특이사항|알레르기|알레르겐)[은는이가도]?(전혀)?없/,
    // The lookbehind allows "the amount is unknown" and "the label lacks a date".
    /(?<!수|정보|자료|표시|기한)[은는](전혀)?없/,
    /원재료[가-힣]{0,12}(적혀있|나와있|나오|보이)지않/,
    /이제품[은에]는?해당(되|하)지않/,
    /(회수|차단)대상[이은]아[니닙닌]/,
  ],
};

export const FORBIDDEN_PHRASES = [
  { violation: "verdict", patterns: VERDICTS },
  { violation: "score", patterns: SCORES },
  { violation: "advice", patterns: DIRECT_ADVICE },
  { violation: "advice", patterns: MEDICAL_OR_LEGAL_ADVICE },
  { violation: "absenceClaim", patterns: ABSENCE_CLAIMS },
] as const;

/** Advice that addresses nobody directly. Some hazard notes report such advice from a label rule. */
export const REPORTED_ADVICE: PhrasePatterns = {
  en: [
    /\b(avoid\w*|recommend\w*|advis(e|es|ed|ing)|advice|(un)?suitable|not suit|cautions?)\b/,
    /\bshould(n't)?\b(?! (check|compare|be (checked|compared|noted))\b)|\b(urge|encourage|discourage)[sd]?\b/,
    /\b(must|can|may|ought to|needs? to)(not|n't|'t)? (not |never |only )?(eat|drink|consume|buy|take|limit|skip|stop|keep|refrain|be (eaten|consumed|given|limited|discarded|returned|thrown))\b/,
    /\bnot to (eat|drink|consume|buy|take|use)\b|\bwarns? (\w+ )*against\b/,
    /\b(consult\w*|doctors?|physicians?|pharmacists?|health ?care|medical)\b/,
  ],
  ko: [
    /(?<![커계])피(하|해야|할)|(?<![인홍수])삼가(?!공|루)|자제[하해할를가]|권(고|장|해|합|하)|(주의|유의|조심)(해야|하라|하도록|가필요|문구)/,
    /(먹|먹이|마시|(섭취|구매|복용)하)(지말|지않도록|지않아야|으?면안)|(먹어|섭취해)서는안|(먹을|섭취할)수[있없]/,
    /섭취[를는가]?(금지|금해|중단|중지)|주면안|(중단|폐기|반품)해야|(?<!부)(?<!기준에)(?<!규격에)적합(하|한|해|합)/,
    /(?<![품료물등내서])의사(?!용|항)|(?<![농제])약사(?!용)|전문[가의]|의료진|상담|진료|의학적/,
  ],
};

/** Marks a sentence as reporting what a label rule or a public body says. */
export const ATTRIBUTION: PhrasePatterns = {
  en: [/\b(label\w*|rules?|must (be marked|carry|state)|eu|european|mfds|fda)\b/],
  ko: [/표시|라벨|문구|규정|유럽|미국|식약처/],
};
