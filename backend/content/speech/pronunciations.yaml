# Foreign terms, in lower case, respelled for a Turkish voice.
agile: ecayl
cfo: si ef o
ceo: si i o
crm: si ar em
dashboard: deşbord
deadline: dedlayn
erp: e re pe
excel: eksel
feedback: fidbek
google: gugıl
ifrs: ay ef ar es
java: cava
javascript: cava skript
kpi: key pi ay
linkedin: linkt in
power: pavır
python: paytın
react: riekt
scrum: skram
sql: es kü el
tl: lira
