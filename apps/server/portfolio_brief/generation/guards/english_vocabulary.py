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
    funnel, steer, direct, withdraw, pull, transfer, skip, shun, fade, bet, shave, shrink, expand
""")

# Phrases that are a trade, or a decision not to trade, whatever follows them.
TRADE_PHRASE = join_alternatives(r"""
    take (?:\w+ ){0,3}(?:profits?|gains?|loss|losses|money|chips|advantage|position|stake),
    take (?:\w+ ){0,4}off the table, lock (?:\w+ )?in, cash (?:out|in)(?! your), cash in your,
    double down, average (?:down|up|in|into), load up, stock up on, top up, pick up, snap up,
    scoop up, back up the truck, (?:pile|jump|ease|lean|wade|step) (?:back )?(?:in|into),
    get (?:back )?(?:in|into|out|rid|some|more|exposure|off), bail, walk away, dial (?:back|down),
    stay (?:away|out|put|invested|long|short|the course|in|clear|on the sidelines|diversified),
    steer clear, sit (?:tight|on|this|it out), stand pat, hang (?:on|onto|tight), stick (?:with|to),
    hold (?:off|on to|onto|tight|steady|firm), ride (?:it|this|out|the), let (?:\w+ ){1,3}(?:run|ride),
    go (?:long|short|overweight|underweight|all[- ]in|to cash|with|heavier|for), let go,
    wait (?:for|until|before|to|it out), panic(?![- ]sell\w*ing), pull the trigger,
    (?:set|place|use|tighten|put in) (?:\w+ ){0,2}(?:stops?|stop-loss\w*|limit orders?),
    use (?:\S+ ){1,5}to (?:buy|add|sell|trim|exit|accumulate|reduce|rebalance|lighten|build),
    (?:keep|continue|start|stop|begin|quit|resist) (?:\w+ )?(?:buying|selling|adding|holding|accumulating|investing|trimming|reducing|averaging|building|chasing|taking|moving|shifting|stacking),
    resist the (?:urge|temptation), refrain from, miss (?:out|this|the (?:chance|dip|rally|boat)),
    act (?:now|fast|quickly|before), make room for, bring (?:\S+ ){1,4}(?:down|back) (?:to|below|under),
    aim (?:for|to), leave (?:\S+ ){1,3}(?:alone|untouched), touch, beef up, bulk up
""")

TRADE_GERUND = join_alternatives(r"""
    buying, selling, holding, keeping, adding, trimming, cutting, reducing, increasing, raising,
    lowering, boosting, doubling, accumulating, purchasing, owning, dumping, unloading, offloading,
    liquidating, exiting, closing, opening, starting, building, shorting, hedging, rebalancing,
    diversifying, rotating, allocating, reallocating, investing, reinvesting, moving, shifting,
    switching, swapping, converting, replacing, putting, parking, grabbing, avoiding, chasing,
    paring, lightening, scaling, spreading, limiting, harvesting, booking, locking, cashing,
    averaging, loading, topping, picking, snapping, getting, staying, waiting, sitting, setting,
    taking, letting, sticking, deploying, dialing, tilting
""")

TRADE_NOUN = join_alternatives(r"""
    stop[- ]loss, trailing stop, hedge, position, stake, allocation, exposure, purchase, sale, trim,
    exit, rebalance, diversification, bonds?, gold, etfs?, index funds?, profit[- ]taking, switch
""")

# What can follow a verb in the imperative, and cannot follow the same word used as a noun.
OBJECT_START = join_alternatives(r"""
    (?-i:[A-Z])\w*, [$₩]?\d\S*, an?, the, your, this, that, these, those, it, them, some, any, all,
    more, less, half, part, most, every\w*, each, both, another, one, two, three, five, ten, no,
    nothing, what, about, around, roughly, at least, now, today, here, immediately, soon, early,
    before, while, when, if, until, once, on, into, out, up, back, down, away, toward, towards,
    across, at, gradually, slowly, aggressively, further, heavily, low, high, new, fresh, extra,
    shares?, stocks?, bonds?, gold, crypto, bitcoin, cash(?! flow), tech, equities, exposure, risk,
    positions?, profits?, gains, losses, dividends?, dollars, won, money, funds? (?:into|to|from|out)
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
