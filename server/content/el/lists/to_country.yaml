label: Country
picker: choice
default: united_kingdom
items:
  united_kingdom:
    label: United Kingdom
    target: στο Ηνωμένο Βασίλειο
    english: to the United Kingdom
  england:
    label: England
    target: στην Αγγλία
    english: to England
  scotland:
    label: Scotland
    target: στη Σκωτία
    english: to Scotland
  wales:
    label: Wales
    target: στην Ουαλία
    english: to Wales
  northern_ireland:
    label: Northern Ireland
    target: στη Βόρεια Ιρλανδία
    english: to Northern Ireland
  ireland:
    label: Ireland
    target: στην Ιρλανδία
    english: to Ireland
  united_states:
    label: United States
    target: στις Ηνωμένες Πολιτείες
    english: to the United States
  canada:
    label: Canada
    target: στον Καναδά
    english: to Canada
  australia:
    label: Australia
    target: στην Αυστραλία
    english: to Australia
  new_zealand:
    label: New Zealand
    target: στη Νέα Ζηλανδία
    english: to New Zealand
  south_africa:
    label: South Africa
    target: στη Νότια Αφρική
    english: to South Africa
  india:
    label: India
    target: στην Ινδία
    english: to India
  singapore:
    label: Singapore
    target: στη Σιγκαπούρη
    english: to Singapore
  france:
    label: France
    target: στη Γαλλία
    english: to France
  germany:
    label: Germany
    target: στη Γερμανία
    english: to Germany
  italy:
    label: Italy
    target: στην Ιταλία
    english: to Italy
  spain:
    label: Spain
    target: στην Ισπανία
    english: to Spain
  portugal:
    label: Portugal
    target: στην Πορτογαλία
    english: to Portugal
  netherlands:
    label: Netherlands
    target: στην Ολλανδία
    english: to the Netherlands
  belgium:
    label: Belgium
    target: στο Βέλγιο
    english: to Belgium
  switzerland:
    label: Switzerland
    target: στην Ελβετία
    english: to Switzerland
  austria:
    label: Austria
    target: στην Αυστρία
    english: to Austria
  sweden:
    label: Sweden
    target: στη Σουηδία
    english: to Sweden
  norway:
    label: Norway
    target: στη Νορβηγία
    english: to Norway
  denmark:
    label: Denmark
    target: στη Δανία
    english: to Denmark
  finland:
    label: Finland
    target: στη Φινλανδία
    english: to Finland
  poland:
    label: Poland
    target: στην Πολωνία
    english: to Poland
  czechia:
    label: Czechia
    target: στην Τσεχία
    english: to Czechia
  cyprus:
    label: Cyprus
    target: στην Κύπρο
    english: to Cyprus
  turkey:
    label: Turkey
    target: στην Τουρκία
    english: to Turkey
  israel:
    label: Israel
    target: στο Ισραήλ
    english: to Israel
  china:
    label: China
    target: στην Κίνα
    english: to China
  japan:
    label: Japan
    target: στην Ιαπωνία
    english: to Japan
  brazil:
    label: Brazil
    target: στη Βραζιλία
    english: to Brazil
  mexico:
    label: Mexico
    target: στο Μεξικό
    english: to Mexico
