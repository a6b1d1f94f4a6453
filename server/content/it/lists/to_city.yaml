label: To
picker: choice
default: rome
typed:
  target: per {text}
  english: to {text}
items:
  rome:
    label: Rome
    target: per Roma
    english: to Rome
  florence:
    label: Florence
    target: per Firenze
    english: to Florence
  venice:
    label: Venice
    target: per Venezia
    english: to Venice
  milan:
    label: Milan
    target: per Milano
    english: to Milan
  naples:
    label: Naples
    target: per Napoli
    english: to Naples
  turin:
    label: Turin
    target: per Torino
    english: to Turin
  verona:
    label: Verona
    target: per Verona
    english: to Verona
  bologna:
    label: Bologna
    target: per Bologna
    english: to Bologna
  genoa:
    label: Genoa
    target: per Genova
    english: to Genoa
  pisa:
    label: Pisa
    target: per Pisa
    english: to Pisa
  lucca:
    label: Lucca
    target: per Lucca
    english: to Lucca
  siena:
    label: Siena
    target: per Siena
    english: to Siena
  padua:
    label: Padua
    target: per Padova
    english: to Padua
  ravenna:
    label: Ravenna
    target: per Ravenna
    english: to Ravenna
  trieste:
    label: Trieste
    target: per Trieste
    english: to Trieste
  como:
    label: Como
    target: per Como
    english: to Como
  bari:
    label: Bari
    target: per Bari
    english: to Bari
  palermo:
    label: Palermo
    target: per Palermo
    english: to Palermo
  catania:
    label: Catania
    target: per Catania
    english: to Catania
  sorrento:
    label: Sorrento
    target: per Sorrento
    english: to Sorrento
  pompeii:
    label: Pompeii
    target: per Pompei
    english: to Pompeii
  salerno:
    label: Salerno
    target: per Salerno
    english: to Salerno
  la_spezia:
    label: La Spezia
    target: per La Spezia
    english: to La Spezia
  monterosso:
    label: Monterosso
    target: per Monterosso
    english: to Monterosso
  assisi:
    label: Assisi
    target: per Assisi
    english: to Assisi
  perugia:
    label: Perugia
    target: per Perugia
    english: to Perugia
  orvieto:
    label: Orvieto
    target: per Orvieto
    english: to Orvieto
  arezzo:
    label: Arezzo
    target: per Arezzo
    english: to Arezzo
  parma:
    label: Parma
    target: per Parma
    english: to Parma
  modena:
    label: Modena
    target: per Modena
    english: to Modena
  ferrara:
    label: Ferrara
    target: per Ferrara
    english: to Ferrara
  rimini:
    label: Rimini
    target: per Rimini
    english: to Rimini
  mantua:
    label: Mantua
    target: per Mantova
    english: to Mantua
  vicenza:
    label: Vicenza
    target: per Vicenza
    english: to Vicenza
  bergamo:
    label: Bergamo
    target: per Bergamo
    english: to Bergamo
  brescia:
    label: Brescia
    target: per Brescia
    english: to Brescia
  trento:
    label: Trento
    target: per Trento
    english: to Trento
  bolzano:
    label: Bolzano
    target: per Bolzano
    english: to Bolzano
  varenna:
    label: Varenna
    target: per Varenna
    english: to Varenna
  lecce:
    label: Lecce
    target: per Lecce
    english: to Lecce
  taormina:
    label: Taormina
    target: per Taormina
    english: to Taormina
  syracuse:
    label: Syracuse
    target: per Siracusa
    english: to Syracuse
  civitavecchia:
    label: Civitavecchia
    target: per Civitavecchia
    english: to Civitavecchia
  lugano:
    label: Lugano
    target: per Lugano
    english: to Lugano
  locarno:
    label: Locarno
    target: per Locarno
    english: to Locarno
  bellinzona:
    label: Bellinzona
    target: per Bellinzona
    english: to Bellinzona
  zurich:
    label: Zurich
    target: per Zurigo
    english: to Zurich
  airport:
    label: Airport
    target: per l’aeroporto
    english: to the airport
