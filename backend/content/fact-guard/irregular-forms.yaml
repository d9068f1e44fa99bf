# English forms that no suffix rule derives from their base.
analysis: analyses
appendix: appendices
arise: arose, arisen
become: became
begin: began, begun
bend: bent
break: broke, broken
bring: brought
build: built
burn: burnt
buy: bought
catch: caught
child: children
choose: chose, chosen
come: came
criterion: criteria
curriculum: curricula
deal: dealt
diagnosis: diagnoses
dig: dug
draw: drew, drawn
drive: drove, driven
dry: dried, dries
fall: fell, fallen
feed: fed
fight: fought
fly: flew, flown
forbid: forbade, forbidden
freeze: froze, frozen
fry: fried
get: got, gotten
give: gave, given
go: went, gone
grow: grew, grown
hang: hung
hide: hid, hidden
hold: held
hypothesis: hypotheses
keep: kept
knife: knives
know: knew, known
lay: laid
learn: learnt
leave: left
lend: lent
light: lit
loaf: loaves
lose: lost
make: made
man: men
matrix: matrices
meet: met
pay: paid
rerun: reran
ride: rode, ridden
rise: rose, risen
run: ran
seek: sought
sell: sold
send: sent
sew: sewn
shelf: shelves
shoot: shot
show: shown
shrink: shrank, shrunk
sing: sang, sung
speak: spoke, spoken
speed: sped
spend: spent
spin: spun
stand: stood
steal: stole, stolen
stick: stuck
strike: struck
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
troubleshoot: troubleshot
try: tried, tries
undergo: underwent, undergone
understand: understood
underwrite: underwrote, underwritten
uphold: upheld
upsell: upsold
wear: wore, worn
weave: wove, woven
win: won
withdraw: withdrew, withdrawn
woman: women
write: wrote, written
