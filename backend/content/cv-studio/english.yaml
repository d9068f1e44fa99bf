# The words that English rewrites may inflect. A rule that meets a word outside these lists makes no rewrite.

# Regular past forms. Their gerunds are derived.
verbs: >-
  administered, advised, analysed, analyzed, answered, approved, arranged, assessed, assisted, audited, automated, budgeted,
  calculated, checked, coached, collected, compiled, conducted, configured, controlled, coordinated, created, defined,
  delivered, deployed, designed, developed, documented, drafted, ensured, established, evaluated, executed, filed, fixed,
  followed, forecasted, handled, hired, identified, implemented, improved, increased, installed, integrated, interviewed,
  issued, launched, maintained, managed, mentored, migrated, monitored, negotiated, operated, optimised, optimized,
  organised, organized, performed, planned, prepared, presented, processed, produced, programmed, provided, reconciled,
  recorded, recruited, reduced, reported, researched, resolved, reviewed, scheduled, supervised, supported, tested,
  posted, screened, sourced, submitted, tracked, trained, updated, verified, visited, achieved, attended,
  collaborated, communicated, completed, expanded, facilitated, generated, inspected, investigated, liaised, promoted

irregularVerbs:
  building: built
  driving: drove
  keeping: kept
  leading: led
  making: made
  overseeing: oversaw
  running: ran
  selling: sold
  setting: set
  teaching: taught
  writing: wrote

# Verbs whose object changed by a percentage.
changeVerbs: boosted, cut, decreased, grew, improved, increased, lowered, reduced, shortened

# After a comma, these open a clause of result or manner and are no item of a list.
participles: >-
  accelerating, achieving, allowing, applying, contributing, cutting, delivering, enabling, enhancing, ensuring, extending,
  focusing, improving, including, incorporating, increasing, optimising, optimizing, promoting, protecting, providing,
  reducing, removing, resulting, using

# What can stand between a number and the people that it counts: "for 12 senior managers".
recipientAdjectives: corporate, enterprise, existing, external, internal, international, key, local, new, potential, regional, retail, senior

# Gerunds that are often nouns or adjectives: "training materials".
ambiguousGerunds: >-
  auditing, budgeting, building, coaching, controlling, filing, forecasting, hiring, leading, monitoring, operating,
  planning, processing, programming, recruiting, reporting, scheduling, screening, selling, sourcing, supporting, testing, tracking, training

# "Preparation of reports" becomes "Prepared reports".
actionNouns:
  administration: administered
  analysis: analysed
  automation: automated
  coordination: coordinated
  creation: created
  design: designed
  development: developed
  evaluation: evaluated
  execution: executed
  follow-up: tracked
  implementation: implemented
  installation: installed
  integration: integrated
  maintenance: maintained
  management: managed
  monitoring: monitored
  negotiation: negotiated
  organisation: organised
  organization: organized
  planning: planned
  preparation: prepared
  reconciliation: reconciled
  review: reviewed
  supervision: supervised
  testing: tested
  tracking: tracked
