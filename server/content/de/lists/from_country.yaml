label: Country
picker: choice
default: britain
typed:
  target: aus {text}
  english: from {text}
items:
  britain:
    label: Britain
    target: aus Großbritannien
    english: from Britain
  england:
    label: England
    target: aus England
    english: from England
  scotland:
    label: Scotland
    target: aus Schottland
    english: from Scotland
  wales:
    label: Wales
    target: aus Wales
    english: from Wales
  northern_ireland:
    label: Northern Ireland
    target: aus Nordirland
    english: from Northern Ireland
  ireland:
    label: Ireland
    target: aus Irland
    english: from Ireland
  canada:
    label: Canada
    target: aus Kanada
    english: from Canada
  australia:
    label: Australia
    target: aus Australien
    english: from Australia
  new_zealand:
    label: New Zealand
    target: aus Neuseeland
    english: from New Zealand
  south_africa:
    label: South Africa
    target: aus Südafrika
    english: from South Africa
  india:
    label: India
    target: aus Indien
    english: from India
  pakistan:
    label: Pakistan
    target: aus Pakistan
    english: from Pakistan
  singapore:
    label: Singapore
    target: aus Singapur
    english: from Singapore
  china:
    label: China
    target: aus China
    english: from China
  japan:
    label: Japan
    target: aus Japan
    english: from Japan
  south_korea:
    label: South Korea
    target: aus Südkorea
    english: from South Korea
  israel:
    label: Israel
    target: aus Israel
    english: from Israel
  nigeria:
    label: Nigeria
    target: aus Nigeria
    english: from Nigeria
  brazil:
    label: Brazil
    target: aus Brasilien
    english: from Brazil
  mexico:
    label: Mexico
    target: aus Mexiko
    english: from Mexico
  france:
    label: France
    target: aus Frankreich
    english: from France
  spain:
    label: Spain
    target: aus Spanien
    english: from Spain
  portugal:
    label: Portugal
    target: aus Portugal
    english: from Portugal
  italy:
    label: Italy
    target: aus Italien
    english: from Italy
  belgium:
    label: Belgium
    target: aus Belgien
    english: from Belgium
  denmark:
    label: Denmark
    target: aus Dänemark
    english: from Denmark
  sweden:
    label: Sweden
    target: aus Schweden
    english: from Sweden
  norway:
    label: Norway
    target: aus Norwegen
    english: from Norway
  finland:
    label: Finland
    target: aus Finnland
    english: from Finland
  poland:
    label: Poland
    target: aus Polen
    english: from Poland
  czechia:
    label: Czechia
    target: aus Tschechien
    english: from Czechia
  greece:
    label: Greece
    target: aus Griechenland
    english: from Greece
  germany:
    label: Germany
    target: aus Deutschland
    english: from Germany
  austria:
    label: Austria
    target: aus Österreich
    english: from Austria
  usa:
    label: USA
    target: aus den USA
    english: from the USA
  netherlands:
    label: Netherlands
    target: aus den Niederlanden
    english: from the Netherlands
  switzerland:
    label: Switzerland
    target: aus der Schweiz
    english: from Switzerland
