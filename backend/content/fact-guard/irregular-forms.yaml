# English forms that no suffix rule derives from their base.
analysis: analyses
arise: arose, arisen
become: became
begin: began, begun
break: broke, broken
bring: brought
build: built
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
fall: fell, fallen
feed: fed
fly: flew, flown
freeze: froze, frozen
get: got, gotten
give: gave, given
go: went, gone
grow: grew, grown
hang: hung
hide: hid, hidden
hold: held
hypothesis: hypotheses
keep: kept
know: knew, known
lay: laid
learn: learnt
leave: left
lend: lent
light: lit
loaf: loaves
lose: lost
make: made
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
sweep: swept
swim: swam, swum
syllabus: syllabi
take: took, taken
teach: taught
tell: told
thesis: theses
think: thought
tooth: teeth
troubleshoot: troubleshot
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
