label: Stop
picker: choice
default: pisa
typed:
  target: a {text}
  english: at {text}
items:
  rome:
    label: Rome
    target: a Roma
    english: at Rome
  florence:
    label: Florence
    target: a Firenze
    english: at Florence
  venice:
    label: Venice
    target: a Venezia
    english: at Venice
  milan:
    label: Milan
    target: a Milano
    english: at Milan
  naples:
    label: Naples
    target: a Napoli
    english: at Naples
  turin:
    label: Turin
    target: a Torino
    english: at Turin
  verona:
    label: Verona
    target: a Verona
    english: at Verona
  bologna:
    label: Bologna
    target: a Bologna
    english: at Bologna
  genoa:
    label: Genoa
    target: a Genova
    english: at Genoa
  pisa:
    label: Pisa
    target: a Pisa
    english: at Pisa
  lucca:
    label: Lucca
    target: a Lucca
    english: at Lucca
  siena:
    label: Siena
    target: a Siena
    english: at Siena
  padua:
    label: Padua
    target: a Padova
    english: at Padua
  ravenna:
    label: Ravenna
    target: a Ravenna
    english: at Ravenna
  trieste:
    label: Trieste
    target: a Trieste
    english: at Trieste
  como:
    label: Como
    target: a Como
    english: at Como
  bari:
    label: Bari
    target: a Bari
    english: at Bari
  palermo:
    label: Palermo
    target: a Palermo
    english: at Palermo
  catania:
    label: Catania
    target: a Catania
    english: at Catania
  sorrento:
    label: Sorrento
    target: a Sorrento
    english: at Sorrento
  pompeii:
    label: Pompeii
    target: a Pompei
    english: at Pompeii
  salerno:
    label: Salerno
    target: a Salerno
    english: at Salerno
  la_spezia:
    label: La Spezia
    target: a La Spezia
    english: at La Spezia
  monterosso:
    label: Monterosso
    target: a Monterosso
    english: at Monterosso
  assisi:
    label: Assisi
    target: ad Assisi
    english: at Assisi
  perugia:
    label: Perugia
    target: a Perugia
    english: at Perugia
  orvieto:
    label: Orvieto
    target: a Orvieto
    english: at Orvieto
  arezzo:
    label: Arezzo
    target: ad Arezzo
    english: at Arezzo
  parma:
    label: Parma
    target: a Parma
    english: at Parma
  modena:
    label: Modena
    target: a Modena
    english: at Modena
  ferrara:
    label: Ferrara
    target: a Ferrara
    english: at Ferrara
  rimini:
    label: Rimini
    target: a Rimini
    english: at Rimini
  mantua:
    label: Mantua
    target: a Mantova
    english: at Mantua
  vicenza:
    label: Vicenza
    target: a Vicenza
    english: at Vicenza
  bergamo:
    label: Bergamo
    target: a Bergamo
    english: at Bergamo
  brescia:
    label: Brescia
    target: a Brescia
    english: at Brescia
  trento:
    label: Trento
    target: a Trento
    english: at Trento
  bolzano:
    label: Bolzano
    target: a Bolzano
    english: at Bolzano
  varenna:
    label: Varenna
    target: a Varenna
    english: at Varenna
  lecce:
    label: Lecce
    target: a Lecce
    english: at Lecce
  taormina:
    label: Taormina
    target: a Taormina
    english: at Taormina
  syracuse:
    label: Syracuse
    target: a Siracusa
    english: at Syracuse
  civitavecchia:
    label: Civitavecchia
    target: a Civitavecchia
    english: at Civitavecchia
  lugano:
    label: Lugano
    target: a Lugano
    english: at Lugano
  locarno:
    label: Locarno
    target: a Locarno
    english: at Locarno
  bellinzona:
    label: Bellinzona
    target: a Bellinzona
    english: at Bellinzona
  zurich:
    label: Zurich
    target: a Zurigo
    english: at Zurich
  airport:
    label: Airport
    target: all’aeroporto
    english: at the airport
