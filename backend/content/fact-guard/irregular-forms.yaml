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
deal: dealt
dig: dug
draw: drew, drawn
drive: drove, driven
fall: fell, fallen
feed: fed
fly: flew, flown
get: got, gotten
give: gave, given
go: went, gone
grow: grew, grown
hold: held
keep: kept
know: knew, known
lay: laid
learn: learnt
leave: left
lend: lent
lose: lost
make: made
meet: met
pay: paid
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
speak: spoke, spoken
speed: sped
spend: spent
stand: stood
take: took, taken
teach: taught
tell: told
think: thought
undergo: underwent, undergone
understand: understood
uphold: upheld
win: won
withdraw: withdrew, withdrawn
woman: women
write: wrote, written
