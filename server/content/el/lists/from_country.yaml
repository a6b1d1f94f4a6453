label: Country
picker: choice
default: united_kingdom
items:
  united_kingdom:
    label: United Kingdom
    target: από το Ηνωμένο Βασίλειο
    english: from the United Kingdom
  england:
    label: England
    target: από την Αγγλία
    english: from England
  scotland:
    label: Scotland
    target: από τη Σκωτία
    english: from Scotland
  wales:
    label: Wales
    target: από την Ουαλία
    english: from Wales
  northern_ireland:
    label: Northern Ireland
    target: από τη Βόρεια Ιρλανδία
    english: from Northern Ireland
  ireland:
    label: Ireland
    target: από την Ιρλανδία
    english: from Ireland
  united_states:
    label: United States
    target: από τις Ηνωμένες Πολιτείες
    english: from the United States
  canada:
    label: Canada
    target: από τον Καναδά
    english: from Canada
  australia:
    label: Australia
    target: από την Αυστραλία
    english: from Australia
  new_zealand:
    label: New Zealand
    target: από τη Νέα Ζηλανδία
    english: from New Zealand
  south_africa:
    label: South Africa
    target: από τη Νότια Αφρική
    english: from South Africa
  india:
    label: India
    target: από την Ινδία
    english: from India
  singapore:
    label: Singapore
    target: από τη Σιγκαπούρη
    english: from Singapore
  france:
    label: France
    target: από τη Γαλλία
    english: from France
  germany:
    label: Germany
    target: από τη Γερμανία
    english: from Germany
  italy:
    label: Italy
    target: από την Ιταλία
    english: from Italy
  spain:
    label: Spain
    target: από την Ισπανία
    english: from Spain
  portugal:
    label: Portugal
    target: από την Πορτογαλία
    english: from Portugal
  netherlands:
    label: Netherlands
    target: από την Ολλανδία
    english: from the Netherlands
  belgium:
    label: Belgium
    target: από το Βέλγιο
    english: from Belgium
  switzerland:
    label: Switzerland
    target: από την Ελβετία
    english: from Switzerland
  austria:
    label: Austria
    target: από την Αυστρία
    english: from Austria
  sweden:
    label: Sweden
    target: από τη Σουηδία
    english: from Sweden
  norway:
    label: Norway
    target: από τη Νορβηγία
    english: from Norway
  denmark:
    label: Denmark
    target: από τη Δανία
    english: from Denmark
  finland:
    label: Finland
    target: από τη Φινλανδία
    english: from Finland
  poland:
    label: Poland
    target: από την Πολωνία
    english: from Poland
  czechia:
    label: Czechia
    target: από την Τσεχία
    english: from Czechia
  cyprus:
    label: Cyprus
    target: από την Κύπρο
    english: from Cyprus
  turkey:
    label: Turkey
    target: από την Τουρκία
    english: from Turkey
  israel:
    label: Israel
    target: από το Ισραήλ
    english: from Israel
  china:
    label: China
    target: από την Κίνα
    english: from China
  japan:
    label: Japan
    target: από την Ιαπωνία
    english: from Japan
  brazil:
    label: Brazil
    target: από τη Βραζιλία
    english: from Brazil
  mexico:
    label: Mexico
    target: από το Μεξικό
    english: from Mexico
