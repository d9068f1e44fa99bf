# Folded words that stand capitalized in lists of tools and are not tools.
>-
  microsoft google adobe apache ibm dell facebook instagram tiktok youtube twitter linkedin internet web mobile net iso
  network container authentication product drawing data server framework cloud security design analytics tools software
  view maliyet vergi emisyon authorization functions core sub target incentive capture void refund iec
  etc windows maliye hijyen helal bilgisayar mail mobil myo mis meb tercihen engineering pub soap cvs https oem
  email state staff finance financial benefits customer privacy liquidity consultant associate fellow rest
  development install
