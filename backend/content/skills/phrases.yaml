# Sentences that show a leadership skill without naming it. The patterns match folded text.
- keyword: team-management
  patterns:
    - '\b(led|leads?|leading|manag(ed|es?|ing)|supervis(ed|es?|ing)|headed) (an?|the|\d+) ((?!with|for|in\b|by\b)[\w-]{1,20} ){0,3}(teams?|people|staff|employees|engineers|analysts)\b'
    - '\bdirect reports\b'
    - '\b(ekib|takim)[a-z]{1,4} (kurup |kurdum ve )?(yonet(t|iyor|mek)|liderli[kg][a-z]{0,3} (et|ed|yap|ustlen))'
    - '\b(ekib|takim)[a-z]{1,4} yonetilmesi'
- keyword: project-management
  patterns:
    - '\b(led|leads?|leading|manag(ed|es?|ing)|ran) (an?|the|\d+) ((?!with|for|in\b|by\b)[\w-]{1,20} ){0,3}projects?\b'
    - '\bproje(yi|sini|leri|lerini|ye|sine) (yonet(t|iyor|mek)|liderlik (et|ed|yap))'
    - '\bproje(nin|sinin|lerin|lerinin) (yonetilmesi|yurutulmesi)'
