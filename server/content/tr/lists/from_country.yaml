label: Country
picker: choice
default: united_kingdom
typed:
  target: '{text} adlı ülkeden'
  english: from {text}
items:
  united_kingdom:
    label: United Kingdom
    target: Birleşik Krallık’tan
    english: from the United Kingdom
  england:
    label: England
    target: İngiltere’den
    english: from England
  scotland:
    label: Scotland
    target: İskoçya’dan
    english: from Scotland
  wales:
    label: Wales
    target: Galler’den
    english: from Wales
  ireland:
    label: Ireland
    target: İrlanda’dan
    english: from Ireland
  united_states:
    label: United States
    target: Amerika’dan
    english: from the United States
  canada:
    label: Canada
    target: Kanada’dan
    english: from Canada
  australia:
    label: Australia
    target: Avustralya’dan
    english: from Australia
  new_zealand:
    label: New Zealand
    target: Yeni Zelanda’dan
    english: from New Zealand
  south_africa:
    label: South Africa
    target: Güney Afrika’dan
    english: from South Africa
  india:
    label: India
    target: Hindistan’dan
    english: from India
  pakistan:
    label: Pakistan
    target: Pakistan’dan
    english: from Pakistan
  singapore:
    label: Singapore
    target: Singapur’dan
    english: from Singapore
  malaysia:
    label: Malaysia
    target: Malezya’dan
    english: from Malaysia
  nigeria:
    label: Nigeria
    target: Nijerya’dan
    english: from Nigeria
  germany:
    label: Germany
    target: Almanya’dan
    english: from Germany
  france:
    label: France
    target: Fransa’dan
    english: from France
  italy:
    label: Italy
    target: İtalya’dan
    english: from Italy
  spain:
    label: Spain
    target: İspanya’dan
    english: from Spain
  portugal:
    label: Portugal
    target: Portekiz’den
    english: from Portugal
  netherlands:
    label: Netherlands
    target: Hollanda’dan
    english: from the Netherlands
  belgium:
    label: Belgium
    target: Belçika’dan
    english: from Belgium
  switzerland:
    label: Switzerland
    target: İsviçre’den
    english: from Switzerland
  austria:
    label: Austria
    target: Avusturya’dan
    english: from Austria
  sweden:
    label: Sweden
    target: İsveç’ten
    english: from Sweden
  norway:
    label: Norway
    target: Norveç’ten
    english: from Norway
  denmark:
    label: Denmark
    target: Danimarka’dan
    english: from Denmark
  finland:
    label: Finland
    target: Finlandiya’dan
    english: from Finland
  poland:
    label: Poland
    target: Polonya’dan
    english: from Poland
  greece:
    label: Greece
    target: Yunanistan’dan
    english: from Greece
  ukraine:
    label: Ukraine
    target: Ukrayna’dan
    english: from Ukraine
  brazil:
    label: Brazil
    target: Brezilya’dan
    english: from Brazil
  mexico:
    label: Mexico
    target: Meksika’dan
    english: from Mexico
  japan:
    label: Japan
    target: Japonya’dan
    english: from Japan
  china:
    label: China
    target: Çin’den
    english: from China
  south_korea:
    label: South Korea
    target: Güney Kore’den
    english: from South Korea
