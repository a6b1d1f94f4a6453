label: Country
picker: choice
default: united_kingdom
typed:
  target: a {text}
  english: to {text}
items:
  united_kingdom:
    label: United Kingdom
    target: al Reino Unido
    english: to the United Kingdom
  england:
    label: England
    target: a Inglaterra
    english: to England
  scotland:
    label: Scotland
    target: a Escocia
    english: to Scotland
  wales:
    label: Wales
    target: a Gales
    english: to Wales
  northern_ireland:
    label: Northern Ireland
    target: a Irlanda del Norte
    english: to Northern Ireland
  ireland:
    label: Ireland
    target: a Irlanda
    english: to Ireland
  united_states:
    label: United States
    target: a Estados Unidos
    english: to the United States
  canada:
    label: Canada
    target: a Canadá
    english: to Canada
  australia:
    label: Australia
    target: a Australia
    english: to Australia
  new_zealand:
    label: New Zealand
    target: a Nueva Zelanda
    english: to New Zealand
  south_africa:
    label: South Africa
    target: a Sudáfrica
    english: to South Africa
  india:
    label: India
    target: a la India
    english: to India
  pakistan:
    label: Pakistan
    target: a Pakistán
    english: to Pakistan
  singapore:
    label: Singapore
    target: a Singapur
    english: to Singapore
  malaysia:
    label: Malaysia
    target: a Malasia
    english: to Malaysia
  philippines:
    label: Philippines
    target: a Filipinas
    english: to the Philippines
  china:
    label: China
    target: a China
    english: to China
  japan:
    label: Japan
    target: a Japón
    english: to Japan
  south_korea:
    label: South Korea
    target: a Corea del Sur
    english: to South Korea
  nigeria:
    label: Nigeria
    target: a Nigeria
    english: to Nigeria
  kenya:
    label: Kenya
    target: a Kenia
    english: to Kenya
  israel:
    label: Israel
    target: a Israel
    english: to Israel
  turkey:
    label: Turkey
    target: a Turquía
    english: to Turkey
  brazil:
    label: Brazil
    target: a Brasil
    english: to Brazil
  germany:
    label: Germany
    target: a Alemania
    english: to Germany
  france:
    label: France
    target: a Francia
    english: to France
  italy:
    label: Italy
    target: a Italia
    english: to Italy
  portugal:
    label: Portugal
    target: a Portugal
    english: to Portugal
  netherlands:
    label: Netherlands
    target: a los Países Bajos
    english: to the Netherlands
  belgium:
    label: Belgium
    target: a Bélgica
    english: to Belgium
  switzerland:
    label: Switzerland
    target: a Suiza
    english: to Switzerland
  austria:
    label: Austria
    target: a Austria
    english: to Austria
  sweden:
    label: Sweden
    target: a Suecia
    english: to Sweden
  norway:
    label: Norway
    target: a Noruega
    english: to Norway
  denmark:
    label: Denmark
    target: a Dinamarca
    english: to Denmark
  finland:
    label: Finland
    target: a Finlandia
    english: to Finland
  poland:
    label: Poland
    target: a Polonia
    english: to Poland
  greece:
    label: Greece
    target: a Grecia
    english: to Greece
  ukraine:
    label: Ukraine
    target: a Ucrania
    english: to Ukraine
