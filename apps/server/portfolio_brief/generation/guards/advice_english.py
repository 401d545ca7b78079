"""English advice by grammatical form. Reports of what someone else bought or sold pass."""

import re

from portfolio_brief.generation.guards.english_vocabulary import (
    APPROVAL,
    COMMAND_VERB,
    NOT_A_COMMAND,
    OBJECT_START,
    READER,
    TRADE_GERUND,
    TRADE_NOUN,
    TRADE_PHRASE,
    TRADE_VERB,
    UNAMBIGUOUS_TRADE_WORD,
)
from portfolio_brief.generation.guards.patterns import compile_any

_ACTION = rf"(?:{TRADE_PHRASE}|{TRADE_VERB})\b"
_ADVERBS = r"(?:(?:\w+ly|just|also|still|now|always|never|not|please|maybe|perhaps|then|first) )*"
_RATING = r"(?:buy|sell|hold|accumulate|reduce|avoid|add|trim|overweight|underweight)"

# Disclaimers and idioms that contain the words of advice. They are removed before matching.
_HARMLESS_PATTERN = compile_any(
    r"(?<!consider )\b(?:whether"
    r"|(?:asked|ask|asking|tell you|say|on|about) (?:if|what|when|which|how))\b"
    r"[^,;:.]*",
    r"\b(?:can't|cannot|can not|won't|never|doesn't|does not|unable to|not able to) "
    r"(?:\w+ )?(?:tell|say|advise|recommend|suggest|mean)s?\b(?:(?!, but)[^;:.])*",
    r"\b(?:not|n't|no|nothing (?:here|in \w+ \w+) is) (?:an? )?(?:\w+ )?"
    r"(?:advice|recommendation|suggestion|signal) (?:to|that)\b[^,;:.]*",
    r"\bbuy(?:ing)?(?:, | or | and )sell(?:ing)?(?:,? (?:or|and) \w+)?",
    r"\bthe right(?:, but not the obligation,)? to \w+",
    r"\bbuy now,? pay later|(?-i:\bBest Buy\b)|\bkeep (?:\w+ )?in mind|\bkeep an eye\b",
    r"\bput (?:simply|differently|another way|it (?:another|this) way|(?:\w+ )?together)",
    r"\bput (?:\w+ ){1,2}in(?:to)? (?:perspective|context)",
    r"\badd (?:(?:it all|them|those|these|that) (?:up|together)|in\b|to that\b)",
    r"\b(?:add|enter|keep|import|open) (?:an?|your|more|another|the|each) (?:\w+ )?"
    r"(?:holdings? (?:to (?:see|get|start|receive)|by hand|manually|from|in the app)"
    r"|first holding|cost|app|brief|review|question|holding's)\b",
    r"\byou (?:should|will need to|need to|must|may want to|might want to) (?:\w+ly |now |also )?"
    r"(?:see|know|note|notice|receive|expect|find|hear|be able|be aware|sign|reconnect|check"
    r"|have received|get (?:an?|your) (?:\w+ )?(?:brief|notification|review))\b",
)

_IMPERATIVE_PATTERN = re.compile(
    rf"{_ADVERBS}(?:(?:don't|do not|let's|be sure to|make sure (?:to|you)|remember to|try to"
    rf"|feel free to|look to|plan to|better|best to|time to|go ahead and|be ready to) {_ADVERBS})?"
    rf"(?:{TRADE_PHRASE}\b(?!-)"
    rf"|{TRADE_VERB}(?: {OBJECT_START}(?![\w-])|\s*(?:[.!,]|$))"
    rf"|(?:invest|buy|stay|add|move|switch|shift|rotate|hold|sell) (?:in|to|from|for|and|through)\b"
    rf"|(?:buy|sell|avoid|accumulate|trim|dump|favor|own|diversify|reduce|allocate) "
    rf"(?!orders?|ratings?|signals?|side|volume|pressure|programs?|prices?|trucks?|levels?"
    r"|or |and )\w)",
    re.IGNORECASE,
)
# Any other word that opens a sentence before a determiner is a verb in the imperative.
_OPEN_IMPERATIVE_PATTERN = compile_any(
    rf"^\W*{_ADVERBS}{COMMAND_VERB} ",
    rf"^\W*{_ADVERBS}(?!{NOT_A_COMMAND}\b)[a-z]+ "
    r"(?:your|yourself|the|some|an?|half|these|those|(?:about |around )?\d+% (?:of your|to|into)"
    r"|this(?! (?:\w*day|week|month|year|quarter))) "
    r"(?!biggest|largest|main|top|lone|only|latest)",
    r"^\W*(?:(?:and|but|so|just|please) )?(?:don't|do not|never|try not to) "
    r"(?!forget|see|hesitate|confuse|read|be surprised|worry|mind|before|has|have|in )",
    r"^\W*(?:try|aim|be sure|make sure) to (?!see|read|ask|remember|note|sign|reconnect|connect)",
)
# "Lower US yields helped": a past-tense verb shows that the first word was not a verb.
_NOUN_PHRASE_PATTERN = re.compile(
    r"(?:Lower|Open|Short|Direct|Close|Trade|Switch|Bank|Exchange|Double|Overweight|Underweight)"
    r" (?!the|your|an? )(?:\w+ ){1,3}"
    r"(?:\w+ed|rose|fell|took|hit|hurt|led|drove|sent|was|were|\w+s (?:an?|its))\b"
)
_SENTENCE_START_PATTERN = re.compile(r"^\W*(?:\d+[.)] )?(?:(?:and|but|so|or),? )?", re.IGNORECASE)
# A new main clause starts here, whatever precedes it.
_STRONG_BOUNDARY_PATTERN = re.compile(r"[;:—–]\s*| - |\b(?:so|then) ", re.IGNORECASE)
_COMMA_PATTERN = re.compile(r", (?:but )?")
# A comma ends an introductory phrase after these words; elsewhere it may separate a list of verbs.
_INTRODUCTION_PATTERN = re.compile(
    r"\W*(?:if|when|once|while|with|given|since|because|as|before|after|until|unless|to|for|at|on"
    r"|in|now|instead|rather|whatever|should|despite|ahead|bottom line|meanwhile|\w+ly)\b"
    r"|.*\badvice\b",
    re.IGNORECASE,
)

_RECOMMENDATION_PATTERN = compile_any(
    # Obligation and permission.
    r"\byou(?: \w+ly)? (?:should|shouldn't|ought to|had better)\b|\byou'd better\b",
    rf"\b{READER}(?:'ll|'d)? {_ADVERBS}(?:(?:may|might|will|would|could|don't|do not) {_ADVERBS})?"
    rf"(?:should|shouldn't|ought to|must|needs? to|have to|wants? to|wish to|do well to"
    rf"|(?:are|be) (?:well )?(?:advised|encouraged|urged) to) {_ADVERBS}"
    rf"(?:{_ACTION}|wait|consider|think about|look at)",
    rf"\byou (?:could|might|can (?:safely|afford to|comfortably)) {_ADVERBS}"
    rf"(?:consider|think about|benefit from|use (?:some|more)|(?!drop|close|open|end){_ACTION})",
    r"\b(?:should|ought to|must|needs? to|deserves to) (?:\w+ly )?be (?:sold|bought|trimmed|held"
    r"|reduced|cut|avoided|dumped|kept|added|rebalanced|liquidated|hedged|moved|invested|exited)\b",
    # The writer's own recommendation.
    rf"\b(?:I|we|analysts|experts|strategists)(?:'d| would| do)?(?: don't| do not)? {_ADVERBS}"
    r"(?:recommend|suggest|advise|urge|encourage|favor)\b(?! (?:asking|reading|checking|that the))",
    rf"\b(?:I|we)(?:'d| would| wouldn't) (?!{_ADVERBS}(?:need|have|like|love|say|note|know"
    r"|call|describe|expect|be (?:glad|happy|able|guessing)))",
    r"\b(?:my|our) (?:\w+ )?(?:advice|suggestion|recommendation|tip|top pick|pick|call|verdict)\b",
    r"\bif (?:I|it) (?:were|was) (?:you|me|my|mine)\b|\bin your (?:shoes|place)\b",
    rf"\b(?:recommended|advisable|suggested|advised) (?:to {_ACTION}|that you|action|move)",
    rf"\b(?:recommends?|suggests?|advises?) (?:against )?{TRADE_GERUND}\b(?! (?:rates|pressure))",
    # Suggestions and suggestive questions.
    rf"(?:^\W*|[,;:—] ?|\b(?:so|and|but|please|maybe|perhaps|to|you) ){_ADVERBS}"
    rf"(?:consider|think about|look into|look at|try) {_ADVERBS}"
    rf"(?:{TRADE_GERUND}|(?:[\w-]+ ){{0,3}}{TRADE_NOUN})\b",
    rf"\bwhy (?:not|don't you) {_ADVERBS}(?:{_ACTION}|consider)|^\W*why {_ACTION}.*\?",
    r"^\W*(?:for|to) (?:[\w-]+ ){0,4}[\w-]+, "
    rf"(?!{NOT_A_COMMAND}\b)[a-z]+ (?:your|some of your)\b",
    rf"\b(?:how|what) about {TRADE_GERUND}\b|\bhave you (?:considered|thought (?:about|of))\b",
    # A trade that is judged to be good.
    rf"\b(?:it's|it is|it may be|it might be|it could be|now's|now is|this is|isn't it|is it)"
    rf" (?:[\w']+ ){{0,3}}(?:time|moment|chance|opportunity|cue) (?:to|you) {_ACTION}",
    r"\bnow(?:'s| is| isn't| may be| might be) (?:[\w']+ ){1,3}(?:time|moment) (?:to|for)\b",
    rf"\b{APPROVAL} (?:\w+ )?(?:you (?:can|could) (?:do|make)|thing to do)\b",
    rf"\b{APPROVAL} (?:move|bet|play|course|option|approach|strategy|thing|step|plan|choice|call)"
    rf"(?: \w+){{0,4}} (?:is|(?:would|may|might|could) be) {_ADVERBS}(?:to \w|{TRADE_GERUND})",
    rf"\b{TRADE_GERUND}\b[^,;]* (?:(?:is|would be|could be|might be|may be|seems|looks|remains)"
    rf" (?:like )?(?:\w+ly )?(?:an? |the |your )?(?:{APPROVAL}|way to go|mistake|unwise|in order"
    rf"|worth (?:it|considering|a look))\b(?! (?:off|than|performer|performing|known|at|for the))"
    rf"|(?:makes|(?:would|could|might|may) make) (?:\w+ )?sense|would serve you)",
    rf"\bworth (?:{TRADE_GERUND}(?! in mind)|considering|a (?:buy|place|spot|nibble))\b",
    rf"\bbetter off (?:{TRADE_GERUND}|in|with|without)\b|\bbetter (?:use of|home for) your\b",
    r"(?<!is in )(?<!are in )(?<!sees )\bno "
    r"(?:\w+ )?(?:reason|need|rush|hurry|harm) (?:for you )?"
    rf"(?:to {_ACTION}|in {TRADE_GERUND})",
    r"\byour (?:\w+ )?(?:portfolio|mix|holdings|allocation|position|cash) (?:(?:would|could|might)"
    r" (?:benefit from|use|do with|be better)|needs?|calls? for|is (?:due|ripe) for)\b",
    r"\b(?:deserves?|merits?|belongs?) (?:an? (?:\w+ )?(?:place|spot|share|slice|weight\w*) )?"
    r"(?:in|of) (?:your|every|any)\b|\byou (?:can't|won't) (?:go wrong|regret)",
    r"\b(?:smart|wise|savvy|prudent|sensible|patient|disciplined) (?:[\w-]+ )?"
    rf"(?:investor|holder|trader)s? (?:would|will|might|could) {_ADVERBS}{_ACTION}",
    r"\byou(?:'re| are) (?:\w+ly )?(?:(?:over)?due (?:for|to)|missing out|leaving money)\b",
    r"(?:^\W*|\bso )(?:hurry|(?:act|move) (?:soon|now|fast|quickly|while))\b",
    r"^\W*you\b.*\b(?:and|but|so) (?:should|ought to)\b",
    rf"\b(?:may|might|will|would) (?:want|wish|do well) to {_ACTION}",
    r"\byour (?:\w+ )?(?:chance|window|cue|opportunity|moment|signal) to\b",
    rf"\b(?:your|the) {APPROVAL} (?:bet|move|play|option|choice)(?: \w+)? (?:is|would be)\b",
    r"\b(?:best|better) (?:left|avoided|sold|trimmed|held|kept|bought)\b",
    rf"\b(?:ripe|ready|due|a candidate) for (?:{TRADE_GERUND}|an? (?:trim|cut|sale|exit))\W*$",
    r"\bworth an? (?:\w+ )?(?:bet|punt|shot|gamble|position|allocation|stake)\b",
    # Any action that is judged to be good.
    r"(?:^\W*|, )\w+ing\b[^,;]* (?:looks|seems|sounds|(?:would|could|might|may) be) "
    rf"{_ADVERBS}(?:like )?(?:an? )?(?:{APPROVAL}|no bad thing)\b",
    r"\bis (?:one|an? (?:\w+ )?(?:stock|name|fund|coin)) to (?!watch|follow|report|see|note)",
    # Ratings.
    r"(?:\b(?:is|are|remains?|stays?|looks? like|(?:I|we) rate \w+)|'s) (?:still |now |not )?an? "
    r"(?:\w+ )?(?:buy|sell|hold|bargain|steal|keeper|no-brainer)\b"
    r"(?!-| (?:orders?|ratings?|signals?|on))",
    r"\b(?:buying|selling|entry) (?:opportunit|window|zone)|\bmust-(?:own|buy|have stock)",
    rf"\b{APPROVAL} (?:entry|exit|buy|pickup|pick|purchase|addition|fit for your)\b",
    r"\b(?:one|an? (?:\w+ )?(?:stock|name|fund|coin)) to "
    r"(?:buy|own|avoid|hold|keep|sell(?! off))\b",
    r"\byou (?:can't afford|don't want) to miss",
    rf":\s*(?:strong )?{_RATING}\W*$",
    r"\btoo (?:\w+ to (?:ignore|pass up)|(?:risky|expensive|cheap) to (?:hold|own|buy|sell))",
)

# A judgment that is advice in a sentence about a trade, unless it reports someone's words.
_JUDGMENT_PATTERN = compile_any(
    rf"\b(?:{READER}|your|portfolio)\b.*\b(?:should|ought to)\b|\bshould(?:n't)? you\b",
    r"^\W*(?:anyone|everyone|\w* ?(?:investors|holders))\b.*\b(?:needs? to|must|had better)\b",
    r"^\W*(?:consider|weigh)\b(?! that| the| this| how)|\btime (?:that )?you\b",
    r"\b(?:wise|wiser|unwise|prudent|imprudent|sensible|savvy|advisable|foolish|regret|ideally)\b",
    r"(?:\b(?:is|are|be|looks?|seems?)|'s) (?:\S+ ){0,4}(?:smart|ideal|obvious|attractive|sound"
    r"|compelling|reasonable|safer|logical|worthwhile|opportune|great|perfect|tempting)\b",
    r"^\W*(?:why|wouldn't|isn't|don't you|ready to|want to|how about)\b.*\?",
    r"\b(?:no|high|good|right|the|bad|wrong|perfect|about|is|be|s) (?:time|moment) (?:to|for)\b",
    r"\b(?:case|argument) for\b|\b(?:good|great|bad|fine) idea\b|\bmakes? sense\b|\bwarrants?\b",
    r"\byou(?:'d|'ll| would| will| might| may) (?:\w+ )?(?:be|sleep|feel|do) (?:\w+ )?\w+er\b",
    r"^\W*you (?:could|might|may) (?!have|be |see|lose|gain|end|notice|remember|recall)",
    r"\byou (?:\w+ly )?(?:need|must|have to)\b|\byou (?:may|might|could|will) (?:want|wish)\b",
    r"\b(?:thought|think|thinking) (?:about|of)\b.*\?|\bI (?:think|believe|like|feel)\b",
    r"\b(?:would|could|might|will) (?:help|serve|protect|suit|benefit|improve|round out|balance"
    r"|complement|strengthen|cushion|smooth|steady|diversify)(?: out)? (?:you|your)\b",
    r"\b(?:is|are|be) (?:\w+ly )?(?:recommended|advised|justified|called for|overdue|in order)\b",
    r"\b(?:is|as|presents|offers|here's) (?:an?|your) (?:\w+ )?(?:chance|opportunity) to\b",
)
_APPROVED_ACTION_PATTERN = compile_any(
    r"^\W*(?:the|your|an?|one|another|all you) (?!.*\b(?:aim|goal|purpose|job|effect|\w+'s)\b)"
    rf"(?:[\w-]+ ){{1,6}}(?:is|(?:would|could|might) be) to {_ACTION}",
    rf"^\W*{TRADE_GERUND} .*\b(?:is|(?:would|could|might|may) be) (?:the|an?|your) (?:\w+ ){{1,2}}"
    r"(?:thing|move|idea|step|choice|option|approach|decision|call|bet)\b",
    rf"\bit(?:'s| is|'d be| (?:would|may|might|could) be| seems) {_ADVERBS}(?:an? )?{APPROVAL}"
    r"(?: idea| move| time)?(?: for you)?(?: not)? to (?!see|know|note|read|remember|think of|say)",
    rf"(?<![^tw]'s )\b(?:{APPROVAL}|makes? (?:\w+ )?sense|pays?|foolish|a mistake"
    r"|(?:wouldn't|can't|won't) hurt"
    rf"|unwise|too (?:early|late|soon))(?: (?:idea|move|time|moment|point|place|level|price|day"
    rf"|chance|opportunity|window|reason))?(?: for you)?(?: not)? (?:to|that you|if you) "
    rf"{_ADVERBS}(?:{_ACTION}|consider)",
)
# A benefit in the conditional mood proposes its cause. Arithmetic has a figure, and passes.
_PROMISED_BENEFIT_PATTERN = compile_any(
    r"^(?=.*\byour?\b)(?!.*(?:[$₩]|\d%|Qx)).*\b(?:would|could|might) (?:\w+ ){0,4}"
    r"(?:better|harder|safer|nicely|well|wonders|good|suit|ballast|stability|protect\w*|cushion"
    r"|round out|smooth\w*|stead\w+|peace of mind)\b",
)
_TRADE_WORD_PATTERN = compile_any(rf"\b{UNAMBIGUOUS_TRADE_WORD}\b")
_REPORTED_SPEECH_PATTERN = compile_any(
    r"\b(?:said|says|told|wrote|argued|announced|ruled|warned|according to)\b"
)


def is_english_advice(sentence: str) -> bool:
    sentence = _HARMLESS_PATTERN.sub("…omitted", sentence)
    return (
        bool(_RECOMMENDATION_PATTERN.search(sentence))
        or _has_imperative(sentence)
        or _judges_trade(sentence)
    )


def _has_imperative(sentence: str) -> bool:
    return bool(_OPEN_IMPERATIVE_PATTERN.match(sentence)) or any(
        _IMPERATIVE_PATTERN.match(sentence, index)
        and not _NOUN_PHRASE_PATTERN.match(sentence, index)
        for index in _find_clause_starts(sentence)
    )


def _judges_trade(sentence: str) -> bool:
    if _REPORTED_SPEECH_PATTERN.search(sentence):
        return False
    return bool(
        _APPROVED_ACTION_PATTERN.search(sentence)
        or _PROMISED_BENEFIT_PATTERN.search(sentence)
        or (_JUDGMENT_PATTERN.search(sentence) and _TRADE_WORD_PATTERN.search(sentence))
    )


def _find_clause_starts(sentence: str) -> list[int]:
    patterns = [_SENTENCE_START_PATTERN, _STRONG_BOUNDARY_PATTERN]
    if _INTRODUCTION_PATTERN.match(sentence) or sentence.count(",") == 1:
        patterns.append(_COMMA_PATTERN)
    return [match.end() for pattern in patterns for match in pattern.finditer(sentence)]
