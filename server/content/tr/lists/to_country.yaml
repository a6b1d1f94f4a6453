label: Country
picker: choice
default: united_kingdom
typed:
  target: '{text} adlı ülkeye'
  english: to {text}
items:
  united_kingdom:
    label: United Kingdom
    target: Birleşik Krallık’a
    english: to the United Kingdom
  england:
    label: England
    target: İngiltere’ye
    english: to England
  scotland:
    label: Scotland
    target: İskoçya’ya
    english: to Scotland
  wales:
    label: Wales
    target: Galler’e
    english: to Wales
  ireland:
    label: Ireland
    target: İrlanda’ya
    english: to Ireland
  united_states:
    label: United States
    target: Amerika’ya
    english: to the United States
  canada:
    label: Canada
    target: Kanada’ya
    english: to Canada
  australia:
    label: Australia
    target: Avustralya’ya
    english: to Australia
  new_zealand:
    label: New Zealand
    target: Yeni Zelanda’ya
    english: to New Zealand
  south_africa:
    label: South Africa
    target: Güney Afrika’ya
    english: to South Africa
  india:
    label: India
    target: Hindistan’a
    english: to India
  pakistan:
    label: Pakistan
    target: Pakistan’a
    english: to Pakistan
  singapore:
    label: Singapore
    target: Singapur’a
    english: to Singapore
  malaysia:
    label: Malaysia
    target: Malezya’ya
    english: to Malaysia
  nigeria:
    label: Nigeria
    target: Nijerya’ya
    english: to Nigeria
  germany:
    label: Germany
    target: Almanya’ya
    english: to Germany
  france:
    label: France
    target: Fransa’ya
    english: to France
  italy:
    label: Italy
    target: İtalya’ya
    english: to Italy
  spain:
    label: Spain
    target: İspanya’ya
    english: to Spain
  portugal:
    label: Portugal
    target: Portekiz’e
    english: to Portugal
  netherlands:
    label: Netherlands
    target: Hollanda’ya
    english: to the Netherlands
  belgium:
    label: Belgium
    target: Belçika’ya
    english: to Belgium
  switzerland:
    label: Switzerland
    target: İsviçre’ye
    english: to Switzerland
  austria:
    label: Austria
    target: Avusturya’ya
    english: to Austria
  sweden:
    label: Sweden
    target: İsveç’e
    english: to Sweden
  norway:
    label: Norway
    target: Norveç’e
    english: to Norway
  denmark:
    label: Denmark
    target: Danimarka’ya
    english: to Denmark
  finland:
    label: Finland
    target: Finlandiya’ya
    english: to Finland
  poland:
    label: Poland
    target: Polonya’ya
    english: to Poland
  greece:
    label: Greece
    target: Yunanistan’a
    english: to Greece
  ukraine:
    label: Ukraine
    target: Ukrayna’ya
    english: to Ukraine
  brazil:
    label: Brazil
    target: Brezilya’ya
    english: to Brazil
  mexico:
    label: Mexico
    target: Meksika’ya
    english: to Mexico
  japan:
    label: Japan
    target: Japonya’ya
    english: to Japan
  china:
    label: China
    target: Çin’e
    english: to China
  south_korea:
    label: South Korea
    target: Güney Kore’ye
    english: to South Korea
