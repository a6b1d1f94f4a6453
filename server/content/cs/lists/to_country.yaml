label: Country
picker: choice
default: united_kingdom
items:
  united_kingdom:
    label: United Kingdom
    target: do Velké Británie
    english: to the United Kingdom
  england:
    label: England
    target: do Anglie
    english: to England
  scotland:
    label: Scotland
    target: do Skotska
    english: to Scotland
  wales:
    label: Wales
    target: do Walesu
    english: to Wales
  northern_ireland:
    label: Northern Ireland
    target: do Severního Irska
    english: to Northern Ireland
  ireland:
    label: Ireland
    target: do Irska
    english: to Ireland
  united_states:
    label: United States
    target: do Spojených států
    english: to the United States
  canada:
    label: Canada
    target: do Kanady
    english: to Canada
  australia:
    label: Australia
    target: do Austrálie
    english: to Australia
  new_zealand:
    label: New Zealand
    target: na Nový Zéland
    english: to New Zealand
  south_africa:
    label: South Africa
    target: do Jižní Afriky
    english: to South Africa
  india:
    label: India
    target: do Indie
    english: to India
  pakistan:
    label: Pakistan
    target: do Pákistánu
    english: to Pakistan
  nigeria:
    label: Nigeria
    target: do Nigérie
    english: to Nigeria
  singapore:
    label: Singapore
    target: do Singapuru
    english: to Singapore
  philippines:
    label: Philippines
    target: na Filipíny
    english: to the Philippines
  china:
    label: China
    target: do Číny
    english: to China
  japan:
    label: Japan
    target: do Japonska
    english: to Japan
  south_korea:
    label: South Korea
    target: do Jižní Koreje
    english: to South Korea
  israel:
    label: Israel
    target: do Izraele
    english: to Israel
  turkey:
    label: Turkey
    target: do Turecka
    english: to Turkey
  brazil:
    label: Brazil
    target: do Brazílie
    english: to Brazil
  mexico:
    label: Mexico
    target: do Mexika
    english: to Mexico
  germany:
    label: Germany
    target: do Německa
    english: to Germany
  austria:
    label: Austria
    target: do Rakouska
    english: to Austria
  switzerland:
    label: Switzerland
    target: do Švýcarska
    english: to Switzerland
  france:
    label: France
    target: do Francie
    english: to France
  belgium:
    label: Belgium
    target: do Belgie
    english: to Belgium
  netherlands:
    label: Netherlands
    target: do Nizozemska
    english: to the Netherlands
  spain:
    label: Spain
    target: do Španělska
    english: to Spain
  portugal:
    label: Portugal
    target: do Portugalska
    english: to Portugal
  italy:
    label: Italy
    target: do Itálie
    english: to Italy
  greece:
    label: Greece
    target: do Řecka
    english: to Greece
  poland:
    label: Poland
    target: do Polska
    english: to Poland
  ukraine:
    label: Ukraine
    target: na Ukrajinu
    english: to Ukraine
  sweden:
    label: Sweden
    target: do Švédska
    english: to Sweden
  norway:
    label: Norway
    target: do Norska
    english: to Norway
  denmark:
    label: Denmark
    target: do Dánska
    english: to Denmark
  finland:
    label: Finland
    target: do Finska
    english: to Finland
