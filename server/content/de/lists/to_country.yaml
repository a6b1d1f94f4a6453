label: Country
picker: choice
default: britain
typed:
  target: nach {text}
  english: to {text}
items:
  britain:
    label: Britain
    target: nach Großbritannien
    english: to Britain
  england:
    label: England
    target: nach England
    english: to England
  scotland:
    label: Scotland
    target: nach Schottland
    english: to Scotland
  wales:
    label: Wales
    target: nach Wales
    english: to Wales
  northern_ireland:
    label: Northern Ireland
    target: nach Nordirland
    english: to Northern Ireland
  ireland:
    label: Ireland
    target: nach Irland
    english: to Ireland
  canada:
    label: Canada
    target: nach Kanada
    english: to Canada
  australia:
    label: Australia
    target: nach Australien
    english: to Australia
  new_zealand:
    label: New Zealand
    target: nach Neuseeland
    english: to New Zealand
  south_africa:
    label: South Africa
    target: nach Südafrika
    english: to South Africa
  india:
    label: India
    target: nach Indien
    english: to India
  pakistan:
    label: Pakistan
    target: nach Pakistan
    english: to Pakistan
  singapore:
    label: Singapore
    target: nach Singapur
    english: to Singapore
  china:
    label: China
    target: nach China
    english: to China
  japan:
    label: Japan
    target: nach Japan
    english: to Japan
  south_korea:
    label: South Korea
    target: nach Südkorea
    english: to South Korea
  israel:
    label: Israel
    target: nach Israel
    english: to Israel
  nigeria:
    label: Nigeria
    target: nach Nigeria
    english: to Nigeria
  brazil:
    label: Brazil
    target: nach Brasilien
    english: to Brazil
  mexico:
    label: Mexico
    target: nach Mexiko
    english: to Mexico
  france:
    label: France
    target: nach Frankreich
    english: to France
  spain:
    label: Spain
    target: nach Spanien
    english: to Spain
  portugal:
    label: Portugal
    target: nach Portugal
    english: to Portugal
  italy:
    label: Italy
    target: nach Italien
    english: to Italy
  belgium:
    label: Belgium
    target: nach Belgien
    english: to Belgium
  denmark:
    label: Denmark
    target: nach Dänemark
    english: to Denmark
  sweden:
    label: Sweden
    target: nach Schweden
    english: to Sweden
  norway:
    label: Norway
    target: nach Norwegen
    english: to Norway
  finland:
    label: Finland
    target: nach Finnland
    english: to Finland
  poland:
    label: Poland
    target: nach Polen
    english: to Poland
  czechia:
    label: Czechia
    target: nach Tschechien
    english: to Czechia
  greece:
    label: Greece
    target: nach Griechenland
    english: to Greece
  germany:
    label: Germany
    target: nach Deutschland
    english: to Germany
  austria:
    label: Austria
    target: nach Österreich
    english: to Austria
  usa:
    label: USA
    target: in die USA
    english: to the USA
  netherlands:
    label: Netherlands
    target: in die Niederlande
    english: to the Netherlands
  switzerland:
    label: Switzerland
    target: in die Schweiz
    english: to Switzerland
