# English forms that no suffix rule derives from their base.
acquire: acquisition
add: addition
analysis: analyses
appendix: appendices
arise: arose, arisen
become: became
begin: began, begun
bend: bent
bind: bound
blow: blew, blown
break: broke, broken
breed: bred
bring: brought
build: built
burn: burnt
buy: bought
cancel: cancellation
catch: caught
child: children
choose: chose, chosen
classify: classification
come: came
convert: conversion
criterion: criteria
curriculum: curricula
deal: dealt
deep: depth, depths
define: definition
deliver: delivery
describe: description
diagnosis: diagnoses
dig: dug
draw: drew, drawn
drive: drove, driven
dry: dried, dries
eat: ate, eaten
expand: expansion
explain: explanation
fall: fell, fallen
feed: fed
fight: fought
fly: flew, flown
forbid: forbade, forbidden
forget: forgot, forgotten
freeze: froze, frozen
fry: fried
get: got, gotten
give: gave, given
go: went, gone, goes, going
grind: ground
grow: grew, grown
hang: hung
hear: heard
hide: hid, hidden
hold: held
hypothesis: hypotheses
identify: identification
introduce: introduction
keep: kept
knife: knives
know: knew, known
lay: laid
lead: led
learn: learnt
leave: left
lend: lent
light: lit
loaf: loaves
lose: lost
maintain: maintenance
make: made
man: men
matrix: matrices
mean: meant
meet: met
modify: modification
notify: notification
overcome: overcame
oversee: oversaw, overseen
pay: paid
produce: production
rebuild: rebuilt
recover: recovery
redraw: redrew, redrawn
rerun: reran
resell: resold
resolve: resolution
retain: retention
revise: revision
rewrite: rewrote, rewritten
ride: rode, ridden
ring: rang, rung
rise: rose, risen
run: ran
say: said
seek: sought
sell: sold
send: sent
sew: sewn
shake: shook, shaken
shelf: shelves
shoot: shot
show: shown
shrink: shrank, shrunk
simplify: simplification
sing: sang, sung
sit: sat
speak: spoke, spoken
speed: sped
spend: spent
spin: spun
stand: stood
steal: stole, stolen
stick: stuck
strike: struck
submit: submission
sweep: swept
swim: swam, swum
syllabus: syllabi
take: took, taken
teach: taught
tell: told
thesis: theses
think: thought
throw: threw, thrown
tie: tying
tooth: teeth
transcribe: transcription
troubleshoot: troubleshot
try: tried, tries
undergo: underwent, undergone
understand: understood
undertake: undertook, undertaken
underwrite: underwrote, underwritten
uphold: upheld
upsell: upsold
verify: verification
wear: wore, worn
weave: wove, woven
win: won
withdraw: withdrew, withdrawn
woman: women
write: wrote, written
