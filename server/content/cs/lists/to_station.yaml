label: To
picker: choice
default: prague
typed:
  target: do stanice {text}
  english: to {text}
items:
  prague:
    label: Prague
    target: do Prahy
    english: to Prague
  brno:
    label: Brno
    target: do Brna
    english: to Brno
  ostrava:
    label: Ostrava
    target: do Ostravy
    english: to Ostrava
  plzen:
    label: Plzeň
    target: do Plzně
    english: to Plzeň
  olomouc:
    label: Olomouc
    target: do Olomouce
    english: to Olomouc
  liberec:
    label: Liberec
    target: do Liberce
    english: to Liberec
  ceske_budejovice:
    label: České Budějovice
    target: do Českých Budějovic
    english: to České Budějovice
  cesky_krumlov:
    label: Český Krumlov
    target: do Českého Krumlova
    english: to Český Krumlov
  karlovy_vary:
    label: Karlovy Vary
    target: do Karlových Varů
    english: to Karlovy Vary
  marianske_lazne:
    label: Mariánské Lázně
    target: do Mariánských Lázní
    english: to Mariánské Lázně
  frantiskovy_lazne:
    label: Františkovy Lázně
    target: do Františkových Lázní
    english: to Františkovy Lázně
  kutna_hora:
    label: Kutná Hora
    target: do Kutné Hory
    english: to Kutná Hora
  mikulov:
    label: Mikulov
    target: do Mikulova
    english: to Mikulov
  hradec_kralove:
    label: Hradec Králové
    target: do Hradce Králové
    english: to Hradec Králové
  pardubice:
    label: Pardubice
    target: do Pardubic
    english: to Pardubice
  usti_nad_labem:
    label: Ústí nad Labem
    target: do Ústí nad Labem
    english: to Ústí nad Labem
  decin:
    label: Děčín
    target: do Děčína
    english: to Děčín
  zlin:
    label: Zlín
    target: do Zlína
    english: to Zlín
  jihlava:
    label: Jihlava
    target: do Jihlavy
    english: to Jihlava
  tabor:
    label: Tábor
    target: do Tábora
    english: to Tábor
  telc:
    label: Telč
    target: do Telče
    english: to Telč
  trebon:
    label: Třeboň
    target: do Třeboně
    english: to Třeboň
  trebic:
    label: Třebíč
    target: do Třebíče
    english: to Třebíč
  znojmo:
    label: Znojmo
    target: do Znojma
    english: to Znojmo
  breclav:
    label: Břeclav
    target: do Břeclavi
    english: to Břeclav
  kromeriz:
    label: Kroměříž
    target: do Kroměříže
    english: to Kroměříž
  litomysl:
    label: Litomyšl
    target: do Litomyšle
    english: to Litomyšl
  litomerice:
    label: Litoměřice
    target: do Litoměřic
    english: to Litoměřice
  karlstejn:
    label: Karlštejn
    target: do Karlštejna
    english: to Karlštejn
  melnik:
    label: Mělník
    target: do Mělníka
    english: to Mělník
  kolin:
    label: Kolín
    target: do Kolína
    english: to Kolín
  cheb:
    label: Cheb
    target: do Chebu
    english: to Cheb
  pisek:
    label: Písek
    target: do Písku
    english: to Písek
  turnov:
    label: Turnov
    target: do Turnova
    english: to Turnov
  trutnov:
    label: Trutnov
    target: do Trutnova
    english: to Trutnov
  opava:
    label: Opava
    target: do Opavy
    english: to Opava
  teplice:
    label: Teplice
    target: do Teplic
    english: to Teplice
  vienna:
    label: Vienna
    target: do Vídně
    english: to Vienna
  bratislava:
    label: Bratislava
    target: do Bratislavy
    english: to Bratislava
  budapest:
    label: Budapest
    target: do Budapešti
    english: to Budapest
  berlin:
    label: Berlin
    target: do Berlína
    english: to Berlin
  dresden:
    label: Dresden
    target: do Drážďan
    english: to Dresden
  munich:
    label: Munich
    target: do Mnichova
    english: to Munich
  krakow:
    label: Kraków
    target: do Krakova
    english: to Kraków
  warsaw:
    label: Warsaw
    target: do Varšavy
    english: to Warsaw
  linz:
    label: Linz
    target: do Lince
    english: to Linz
