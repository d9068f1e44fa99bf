# Some PDFs draw a ligature with a glyph that maps to no character. The ligature that completes one of these
# fragments is restored; with no match it is "fi", the commonest.
ffi: [offic, effici, traffic, diffic, suffic, affili, staffing, affin]
ffl: [offline, offload, shuffl]
ff:
  [
    staff,
    effect,
    effort,
    offer,
    differ,
    affect,
    affair,
    afford,
    offshor,
    offset,
    offboard,
    coffee,
    buffer,
    tariff,
    payoff,
    handoff,
    kickoff,
    tradeoff,
    diffus,
  ]
fl:
  [
    flow,
    fluen,
    flex,
    flask,
    flutter,
    flight,
    fleet,
    floor,
    conflict,
    reflect,
    inflat,
    flag,
    netflix,
    flink,
    fluid,
    flux,
    flare,
    flake,
  ]
ft: [software, microsoft, draft, shift, swift, after, craft]
tt: [attend, better, written, pattern, setting, cutting, committe, twitter, http]
ti: [tion, tive, ting, tical, time, ties, certif, analytic, tist, tial, multi, activ, practic, logistic, optim, identif]
