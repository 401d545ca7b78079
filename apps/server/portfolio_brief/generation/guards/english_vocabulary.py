"""The word classes that the English advice rules combine."""

from portfolio_brief.generation.guards.patterns import join_alternatives

# Verbs that are a trade when they take a holding as their object.
TRADE_VERB = join_alternatives("""
    buy, sell, hold, keep, add, trim, cut, reduce, increase, raise, lower, boost, double, halve,
    accumulate, acquire, purchase, own, dump, unload, offload, ditch, drop, shed, liquidate, exit,
    close, open, enter, start, initiate, build, short, cover, hedge, rebalance, diversify, rotate,
    allocate, reallocate, redeploy, deploy, invest, reinvest, divest, move, shift, switch, swap,
    convert, exchange, trade, replace, put, park, grab, avoid, chase, pare, lighten, scale, spread,
    limit, cap, overweight, underweight, tilt, favor, prefer, maintain, retain, harvest, realize,
    book, bank, pocket, protect, nibble, unwind, downsize, de-?risk, dollar-cost average, dca, hodl,
    funnel, steer, direct, withdraw, pull, transfer, skip, shun, fade, bet, shave, shrink, expand,
    panic-sell
""")

TRADE_GERUND = join_alternatives(r"""
    buying, selling, holding, keeping, adding, trimming, cutting, reducing, increasing, raising,
    lowering, boosting, doubling, accumulating, purchasing, owning, dumping, unloading, offloading,
    liquidating, exiting, closing, opening, starting, building, shorting, hedging, rebalancing,
    diversifying, rotating, allocating, reallocating, investing, reinvesting, moving, shifting,
    switching, swapping, converting, replacing, putting, parking, grabbing, avoiding, chasing,
    paring, lightening, scaling, spreading, limiting, harvesting, booking, locking, cashing,
    (?:dollar-cost )?averaging, loading, topping, picking, snapping, getting, staying, waiting,
    sitting, setting, taking, letting, sticking, deploying, dialing, tilting, stacking, using
""")

# Phrases that are a trade, or a decision not to trade, whatever follows them.
TRADE_PHRASE = join_alternatives(rf"""
    take (?:\w+ ){{0,3}}(?:profits?|gains?|loss|losses|money|chips|advantage|position|stake),
    take (?:\w+ ){{0,4}}off, lock (?:\w+ )?in, cash (?:out|in)(?! your), cash in your,
    double down, average (?:down|up|in|into), load up, stock up on, top up, pick up, snap up,
    scoop up, back (?:up the truck|away|off), (?:pile|jump|lean|wade|step|dive) (?:back )?in(?:to)?,
    (?:ease|scale|phase) (?:in|into|off|out|back|up), head for the exits?, part (?:ways )?with,
    get (?:back )?(?:in|into|out|rid|some|more|exposure|off|on board), bail, walk away,
    dial (?:back|down), say goodbye, do nothing, be (?:patient|greedy|cautious|careful),
    stay (?:away|out|put|invested|long|short|the course|in|clear|on the sidelines|diversified),
    (?:steer|keep) (?:clear|away|out), act accordingly,
    sit (?:tight|on|this|it out), stand (?:pat|aside), hang (?:on|onto|tight|in),
    stick (?:with|to), hold (?:off|on to|onto|tight|steady|firm), ride (?:it|this|out|the),
    let (?:\w+ ){{1,3}}(?:run|ride), let go, pull the trigger, think twice,
    go (?:long|short|overweight|underweight|all[- ]in|to cash|with|heavier|for|easy),
    wait (?:for|until|before|to|it out), resist the (?:urge|temptation), refrain from,
    (?:set|place|use|tighten|put in) (?:\w+ ){{0,2}}(?:stops?|stop-loss\w*|limit orders?),
    use (?:\S+ ){{1,5}}to {TRADE_VERB}, (?:keep|continue|start|stop|begin|quit) {TRADE_GERUND},
    act (?:now|fast|quickly|before), make room for, aim (?:for|to), beef up, bulk up,
    bring (?:\S+ ){{1,4}}(?:down|back) (?:to|below|under), leave (?:\S+ ){{1,3}}(?:alone|untouched),
    make (?:\S+ ){{1,3}}an? (?:\w+er|core|top) (?:part|share|slice|holding|position|priority)
""")

TRADE_NOUN = join_alternatives(r"""
    stop[- ]loss, trailing stop, hedge, position, stake, allocation, exposure, purchase, sale, trim,
    exit, rebalance, diversification, bonds?, gold, etfs?, index funds?, profit[- ]taking, switch
""")

# Words that are about a trade in nearly every sentence, unlike "close", "move" or "increase".
UNAMBIGUOUS_TRADE_WORD = join_alternatives(r"""
    buy(?:ing)?, sell(?:ing)?, trim\w*, add(?:ing)?, accumulat\w+, rebalanc\w+, diversif\w+,
    hedg\w+, own(?:ing)?, hold(?:ing)? (?:on|off|it|your), (?:keep|continue) holding, exits?,
    reduc(?:e|ing), (?:tak|book|lock)\w+ (?:\w+ ){0,2}(?:profits?|gains), invest(?:ing)?,
    (?:the|this|that|your|a) (?:\w+ )?(?:position|stake), exposure, allocation, entry,
    an? (?:\w+ )?(?:sale|purchase),
    (?:mov|shift|putt?|park)(?:e|ing)? (?:\S+ ){1,4}(?:into|in|to), dump\w*, unload\w*,
    doubl(?:e|ing) (?:down|your), cash(?:ing)? out,
    avoid\w*, liquidat\w+, offload\w*, reallocat\w+, averag\w+ down, get (?:in|out)
""")

# What can follow a verb in the imperative, and cannot follow the same word used as a noun.
OBJECT_START = join_alternatives(r"""
    (?-i:[A-Z])\w*, [$₩]\d\S*, \d\S*%, \d+ (?:more|shares?), an?, the, your, this, that, these,
    those, it, them, some, any, all, more, less, half, part, most, every\w*, each, both, another,
    one, two, three, five, ten, no, nothing, what, about, around, roughly, at least, now, today,
    here, immediately, soon, early, before, while, when, if, until, once, on, into, out, up, back,
    down, away, toward, towards, across, at, gradually, slowly, aggressively, further, heavily, low,
    high, new, fresh, extra, shares?, stocks?, bonds?, gold, crypto, bitcoin, cash(?! flow), tech,
    equities, exposure, risk, positions?, profits?, gains, losses, dividends?, dollars, won, money
""")

# Words that can open a sentence before a determiner without being a command: prepositions,
# conjunctions, adverbs, auxiliaries, irregular participles, and requests to read or use the app.
NOT_A_COMMAND = join_alternatives(r"""
    (?!(?:swing|bring|shed|feed|seed|apply|invest|harvest|focus)\b)\w+(?:ing|ed|ly|day|[^s]s|est),
    Qx\w+, about, above, across, after, against, all, almost, along,
    alongside, although, amid, among, and, around, as, at, because, before, behind, below, beneath,
    beside, between, beyond, both, but, by, despite, down, even, except, for, from, given, half,
    here, how, however, if, in, inside, into, just, like, meanwhile, midway, near, no, nor, not,
    now, of, off, on, once, only, or, outside, over, overall, overnight, past, per, plus, quite,
    rather, since, so, still, such, than, that, then, there, though, through, throughout, thus,
    together, tonight, toward, twice, under, unless, unlike, until, up, upon, what, whatever, when,
    whenever, where, whether, which, while, who, why, with, within, without, yet, again, also,
    earlier, later, elsewhere, instead, otherwise, perhaps, maybe, often, indeed, hence, is, are,
    was, were, has, have, had, does, did, can, could, will, would, should, may, might, much, many,
    seen, taken, driven, held, made, note, notice, remember, recall, imagine, suppose, say, assume,
    picture, consider, compare, think, look, see, read, hear, listen, play, tap, ask, try, check,
    type, connect, reconnect, import, enjoy, expect, watch, meet, call, blame, credit, thank, count,
    take, start, open, find, tell, give, name, multiply, divide, subtract, strip, exclude, include,
    review, visit, contact, consult, refresh, update, edit, select, choose, search, mark, know
""")

# Verbs that are never nouns at the start of a sentence, so they are commands whatever follows.
COMMAND_VERB = join_alternatives(r"""
    stay(?! tuned| informed), go(?! to), get(?! started| an? (?:\w+ )?(?:brief|answer)), carry on,
    keep(?! reading| listening| track), let(?! me| us|'s), be(?! aware| advised), make(?! no),
    dedicate, commit, devote, earmark, assign, leave, bring, remain, continue, resist, refrain,
    seek, pursue, prioritize, emphasize, concentrate, consolidate, lean, stick, sit, hang,
    ignore, embrace, forget, spend, give, send, treat, pay (?:down|off), quit, begin, wait,
    stop(?! orders?| loss),
    reserve(?= \d| some| an?), set aside, take(?= (?:some|your|half|more|less)), build(?= out| up)
""")

APPROVAL = join_alternatives(r"""
    wise, wiser, wisest, smart, smarter, smartest, prudent, sensible, advisable, best, better, good,
    great, ideal, perfect, right, excellent, reasonable, sound, safer, safest, worthwhile, overdue,
    warranted, recommended, advised, attractive, compelling, opportune, logical, obvious, savvy
""")

# The reader, or a group that stands for the reader.
READER = join_alternatives(
    "you, investors?, holders?, shareholders?, traders?, owners?, one, anyone, buyers?"
)
