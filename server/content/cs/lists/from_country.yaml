label: Country
picker: choice
default: united_kingdom
items:
  united_kingdom:
    label: United Kingdom
    target: z Velké Británie
    english: from the United Kingdom
  england:
    label: England
    target: z Anglie
    english: from England
  scotland:
    label: Scotland
    target: ze Skotska
    english: from Scotland
  wales:
    label: Wales
    target: z Walesu
    english: from Wales
  northern_ireland:
    label: Northern Ireland
    target: ze Severního Irska
    english: from Northern Ireland
  ireland:
    label: Ireland
    target: z Irska
    english: from Ireland
  united_states:
    label: United States
    target: ze Spojených států
    english: from the United States
  canada:
    label: Canada
    target: z Kanady
    english: from Canada
  australia:
    label: Australia
    target: z Austrálie
    english: from Australia
  new_zealand:
    label: New Zealand
    target: z Nového Zélandu
    english: from New Zealand
  south_africa:
    label: South Africa
    target: z Jižní Afriky
    english: from South Africa
  india:
    label: India
    target: z Indie
    english: from India
  pakistan:
    label: Pakistan
    target: z Pákistánu
    english: from Pakistan
  nigeria:
    label: Nigeria
    target: z Nigérie
    english: from Nigeria
  singapore:
    label: Singapore
    target: ze Singapuru
    english: from Singapore
  philippines:
    label: Philippines
    target: z Filipín
    english: from the Philippines
  china:
    label: China
    target: z Číny
    english: from China
  japan:
    label: Japan
    target: z Japonska
    english: from Japan
  south_korea:
    label: South Korea
    target: z Jižní Koreje
    english: from South Korea
  israel:
    label: Israel
    target: z Izraele
    english: from Israel
  turkey:
    label: Turkey
    target: z Turecka
    english: from Turkey
  brazil:
    label: Brazil
    target: z Brazílie
    english: from Brazil
  mexico:
    label: Mexico
    target: z Mexika
    english: from Mexico
  germany:
    label: Germany
    target: z Německa
    english: from Germany
  austria:
    label: Austria
    target: z Rakouska
    english: from Austria
  switzerland:
    label: Switzerland
    target: ze Švýcarska
    english: from Switzerland
  france:
    label: France
    target: z Francie
    english: from France
  belgium:
    label: Belgium
    target: z Belgie
    english: from Belgium
  netherlands:
    label: Netherlands
    target: z Nizozemska
    english: from the Netherlands
  spain:
    label: Spain
    target: ze Španělska
    english: from Spain
  portugal:
    label: Portugal
    target: z Portugalska
    english: from Portugal
  italy:
    label: Italy
    target: z Itálie
    english: from Italy
  greece:
    label: Greece
    target: z Řecka
    english: from Greece
  poland:
    label: Poland
    target: z Polska
    english: from Poland
  ukraine:
    label: Ukraine
    target: z Ukrajiny
    english: from Ukraine
  sweden:
    label: Sweden
    target: ze Švédska
    english: from Sweden
  norway:
    label: Norway
    target: z Norska
    english: from Norway
  denmark:
    label: Denmark
    target: z Dánska
    english: from Denmark
  finland:
    label: Finland
    target: z Finska
    english: from Finland
