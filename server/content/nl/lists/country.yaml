label: Country
picker: choice
default: united_kingdom
typed:
  target: '{text}'
  english: '{text}'
items:
  united_kingdom:
    label: United Kingdom
    target: het Verenigd Koninkrijk
    english: the United Kingdom
  england:
    label: England
    target: Engeland
    english: England
  scotland:
    label: Scotland
    target: Schotland
    english: Scotland
  wales:
    label: Wales
    target: Wales
    english: Wales
  ireland:
    label: Ireland
    target: Ierland
    english: Ireland
  united_states:
    label: United States
    target: de Verenigde Staten
    english: the United States
  canada:
    label: Canada
    target: Canada
    english: Canada
  australia:
    label: Australia
    target: Australië
    english: Australia
  new_zealand:
    label: New Zealand
    target: Nieuw-Zeeland
    english: New Zealand
  south_africa:
    label: South Africa
    target: Zuid-Afrika
    english: South Africa
  india:
    label: India
    target: India
    english: India
  singapore:
    label: Singapore
    target: Singapore
    english: Singapore
  germany:
    label: Germany
    target: Duitsland
    english: Germany
  france:
    label: France
    target: Frankrijk
    english: France
  spain:
    label: Spain
    target: Spanje
    english: Spain
  portugal:
    label: Portugal
    target: Portugal
    english: Portugal
  italy:
    label: Italy
    target: Italië
    english: Italy
  switzerland:
    label: Switzerland
    target: Zwitserland
    english: Switzerland
  austria:
    label: Austria
    target: Oostenrijk
    english: Austria
  poland:
    label: Poland
    target: Polen
    english: Poland
  czechia:
    label: Czechia
    target: Tsjechië
    english: Czechia
  denmark:
    label: Denmark
    target: Denemarken
    english: Denmark
  sweden:
    label: Sweden
    target: Zweden
    english: Sweden
  norway:
    label: Norway
    target: Noorwegen
    english: Norway
  finland:
    label: Finland
    target: Finland
    english: Finland
  greece:
    label: Greece
    target: Griekenland
    english: Greece
  turkey:
    label: Turkey
    target: Turkije
    english: Turkey
  ukraine:
    label: Ukraine
    target: Oekraïne
    english: Ukraine
  china:
    label: China
    target: China
    english: China
  japan:
    label: Japan
    target: Japan
    english: Japan
  south_korea:
    label: South Korea
    target: Zuid-Korea
    english: South Korea
  brazil:
    label: Brazil
    target: Brazilië
    english: Brazil
  mexico:
    label: Mexico
    target: Mexico
    english: Mexico
  nigeria:
    label: Nigeria
    target: Nigeria
    english: Nigeria
  belgium:
    label: Belgium
    target: België
    english: Belgium
  netherlands:
    label: Netherlands
    target: Nederland
    english: the Netherlands
