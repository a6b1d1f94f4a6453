healthTitle:
  target: Zdravotní údaje
  english: Medical information
addressTitle:
  target: Adresa
  english: Address
precaution:
  target: Použijte prosím čisté pánve, prkénka a náčiní.
  english: Please use clean pans, boards and utensils.
groups:
  allergy:
    title:
      target: Těžká potravinová alergie
      english: Severe food allergy
    statements:
      self:
        target: 'Mám těžkou alergii. Nesmím jíst ani pít nic, co obsahuje tyto složky:'
        english: 'I have a severe allergy. I must not eat or drink anything containing these ingredients:'
      son:
        target: 'Můj syn má těžkou alergii. Nesmí jíst ani pít nic, co obsahuje tyto složky:'
        english: 'My son has a severe allergy. He must not eat or drink anything containing these ingredients:'
      daughter:
        target: 'Moje dcera má těžkou alergii. Nesmí jíst ani pít nic, co obsahuje tyto složky:'
        english: 'My daughter has a severe allergy. She must not eat or drink anything containing these ingredients:'
      malePartner:
        target: 'Můj partner má těžkou alergii. Nesmí jíst ani pít nic, co obsahuje tyto složky:'
        english: 'My partner has a severe allergy. He must not eat or drink anything containing these ingredients:'
      femalePartner:
        target: 'Moje partnerka má těžkou alergii. Nesmí jíst ani pít nic, co obsahuje tyto složky:'
        english: 'My partner has a severe allergy. She must not eat or drink anything containing these ingredients:'
  coeliac:
    title:
      target: Celiakie
      english: Coeliac disease
    statements:
      self:
        target: 'Mám celiakii. Nesmím jíst ani pít nic, co obsahuje:'
        english: 'I have coeliac disease. I must not eat or drink anything containing:'
      son:
        target: 'Můj syn má celiakii. Nesmí jíst ani pít nic, co obsahuje:'
        english: 'My son has coeliac disease. He must not eat or drink anything containing:'
      daughter:
        target: 'Moje dcera má celiakii. Nesmí jíst ani pít nic, co obsahuje:'
        english: 'My daughter has coeliac disease. She must not eat or drink anything containing:'
      malePartner:
        target: 'Můj partner má celiakii. Nesmí jíst ani pít nic, co obsahuje:'
        english: 'My partner has coeliac disease. He must not eat or drink anything containing:'
      femalePartner:
        target: 'Moje partnerka má celiakii. Nesmí jíst ani pít nic, co obsahuje:'
        english: 'My partner has coeliac disease. She must not eat or drink anything containing:'
  intolerance:
    title:
      target: Potravinová intolerance
      english: Food intolerance
    statements:
      self:
        target: 'Mám potravinovou intoleranci. Z těchto složek je mi špatně:'
        english: 'I have a food intolerance. These ingredients make me ill:'
      son:
        target: 'Můj syn má potravinovou intoleranci. Z těchto složek je mu špatně:'
        english: 'My son has a food intolerance. These ingredients make him ill:'
      daughter:
        target: 'Moje dcera má potravinovou intoleranci. Z těchto složek je jí špatně:'
        english: 'My daughter has a food intolerance. These ingredients make her ill:'
      malePartner:
        target: 'Můj partner má potravinovou intoleranci. Z těchto složek je mu špatně:'
        english: 'My partner has a food intolerance. These ingredients make him ill:'
      femalePartner:
        target: 'Moje partnerka má potravinovou intoleranci. Z těchto složek je jí špatně:'
        english: 'My partner has a food intolerance. These ingredients make her ill:'
  diet:
    title:
      target: Stravování
      english: Diet
    statements:
      self:
        target: 'Z vlastní volby nebo z přesvědčení nejím ani nepiji nic z následujícího:'
        english: 'By choice or belief, I do not eat or drink any of these:'
      son:
        target: 'Můj syn z vlastní volby nebo z přesvědčení nejí ani nepije nic z následujícího:'
        english: 'By choice or belief, my son does not eat or drink any of these:'
      daughter:
        target: 'Moje dcera z vlastní volby nebo z přesvědčení nejí ani nepije nic z následujícího:'
        english: 'By choice or belief, my daughter does not eat or drink any of these:'
      malePartner:
        target: 'Můj partner z vlastní volby nebo z přesvědčení nejí ani nepije nic z následujícího:'
        english: 'By choice or belief, my partner does not eat or drink any of these:'
      femalePartner:
        target: 'Moje partnerka z vlastní volby nebo z přesvědčení nejí ani nepije nic z následujícího:'
        english: 'By choice or belief, my partner does not eat or drink any of these:'
  condition:
    title:
      target: Zdravotní stav
      english: Medical conditions
    statements:
      self:
        target: 'Můj zdravotní stav:'
        english: 'My medical conditions:'
      son:
        target: 'Zdravotní stav mého syna:'
        english: 'My son’s medical conditions:'
      daughter:
        target: 'Zdravotní stav mé dcery:'
        english: 'My daughter’s medical conditions:'
      malePartner:
        target: 'Zdravotní stav mého partnera:'
        english: 'My partner’s medical conditions:'
      femalePartner:
        target: 'Zdravotní stav mé partnerky:'
        english: 'My partner’s medical conditions:'
  medicine:
    title:
      target: Léky
      english: Medicines
    statements:
      self:
        target: 'Užívám tyto léky:'
        english: 'I take these medicines:'
      son:
        target: 'Můj syn užívá tyto léky:'
        english: 'My son takes these medicines:'
      daughter:
        target: 'Moje dcera užívá tyto léky:'
        english: 'My daughter takes these medicines:'
      malePartner:
        target: 'Můj partner užívá tyto léky:'
        english: 'My partner takes these medicines:'
      femalePartner:
        target: 'Moje partnerka užívá tyto léky:'
        english: 'My partner takes these medicines:'
  medicineAllergy:
    title:
      target: Alergie na léky
      english: Allergy to medicines
    statements:
      self:
        target: 'Na tyto látky mám alergii a nesmím je dostat:'
        english: 'I am allergic to these and must not be given them:'
      son:
        target: 'Můj syn má na tyto látky alergii a nesmí je dostat:'
        english: 'My son is allergic to these and must not be given them:'
      daughter:
        target: 'Moje dcera má na tyto látky alergii a nesmí je dostat:'
        english: 'My daughter is allergic to these and must not be given them:'
      malePartner:
        target: 'Můj partner má na tyto látky alergii a nesmí je dostat:'
        english: 'My partner is allergic to these and must not be given them:'
      femalePartner:
        target: 'Moje partnerka má na tyto látky alergii a nesmí je dostat:'
        english: 'My partner is allergic to these and must not be given them:'
  access:
    title:
      target: Specifické potřeby
      english: Access needs
    statements:
      self:
        target: 'Moje specifické potřeby:'
        english: 'My access needs:'
      son:
        target: 'Specifické potřeby mého syna:'
        english: 'My son’s access needs:'
      daughter:
        target: 'Specifické potřeby mé dcery:'
        english: 'My daughter’s access needs:'
      malePartner:
        target: 'Specifické potřeby mého partnera:'
        english: 'My partner’s access needs:'
      femalePartner:
        target: 'Specifické potřeby mé partnerky:'
        english: 'My partner’s access needs:'
questions:
  allergy:
    target: Je jisté, že toto jídlo neobsahuje nic z toho, co je na této kartě, ani ve stopovém množství?
    english: Is it certain that this dish contains nothing on this card, not even traces?
    responses:
      - target: Neobsahuje nic z toho, ani ve stopovém množství.
        english: It contains none of them, not even traces.
        suitability: suitable
      - target: Alespoň něco z toho obsahuje nebo může obsahovat.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Nevím. Zeptám se.
        english: I don’t know. I’ll ask.
        suitability: unknown
  diet:
    target: Je jisté, že toto jídlo neobsahuje nic z toho, co je na této kartě?
    english: Is it certain that this dish contains nothing on this card?
    responses:
      - target: Neobsahuje nic z toho.
        english: It contains none of them.
        suitability: suitable
      - target: Alespoň něco z toho obsahuje nebo může obsahovat.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Nevím. Zeptám se.
        english: I don’t know. I’ll ask.
        suitability: unknown
  health:
    target: Před podáním jakéhokoli léku nebo před ošetřením prosím vezměte toto vše v úvahu.
    english: Please take all of this into account before giving any medicine or treatment.
    responses:
      - target: Rozumím, budeme s tím počítat.
        english: I understand. We’ll take it into account.
      - target: Musím se poradit s lékařem.
        english: I need to consult a doctor.
      - target: Potřebuji vědět víc, seženu tlumočníka.
        english: I need to know more. I’ll get an interpreter.
  access:
    target: Můžete prosím pomoct?
    english: Can you help, please?
    responses:
      - target: Ano, hned pomůžu.
        english: Yes, I’ll help right away.
      - target: Počkejte prosím, někoho zavolám.
        english: Please wait. I’ll call someone.
      - target: Je mi líto, to tady zajistit nedokážeme.
        english: I’m sorry, we can’t provide that here.
  address:
    target: Odvezte mě prosím na tuto adresu.
    english: Please take me to this address.
    responses:
      - target: Ano, nastupte si.
        english: Yes, get in.
      - target: Neznám to tam, podívám se do mapy.
        english: I don’t know the place. I’ll look at the map.
      - target: Tam bohužel nejezdím.
        english: I’m afraid I don’t go there.
items:
  gluten:
    target: lepek
    english: gluten
    detail:
      target: Pšenice, ječmen, žito a oves, tedy i mouka, jíška, strouhanka, knedlíky a pivo.
      english: Wheat, barley, rye and oats, so also flour, roux, breadcrumbs, dumplings and beer.
  wheat:
    target: pšenice
    english: wheat
    detail:
      target: Také špalda, mouka, krupice, jíška, strouhanka a knedlíky.
      english: Also spelt, flour, semolina, roux, breadcrumbs and dumplings.
  buckwheat:
    target: pohanka
    english: buckwheat
    detail:
      target: Také pohanková mouka, často v bezlepkovém pečivu.
      english: Also buckwheat flour, often in gluten-free bread.
  peanuts:
    target: arašídy
    english: peanuts
    detail:
      target: Neboli buráky, také arašídový olej a arašídové máslo.
      english: Also called groundnuts, including peanut oil and peanut butter.
  tree_nuts:
    target: ořechy
    english: tree nuts
    detail:
      target: Vlašské, lískové, pekanové a makadamové ořechy, para ořechy, mandle, kešu a pistácie, také marcipán a nugát.
      english: Walnuts, hazelnuts, pecans, macadamias, Brazil nuts, almonds, cashews and pistachios, also marzipan and nougat.
  walnut:
    target: vlašské ořechy
    english: walnuts
    detail:
      target: Také mleté v těstě, náplních a medovníku.
      english: Also ground in pastry, fillings and honey cake.
  cashew:
    target: kešu
    english: cashews
    detail:
      target: Také v pestu a ve veganských sýrech a dezertech.
      english: Also in pesto and in vegan cheeses and desserts.
  milk:
    target: mléko
    english: milk
    detail:
      target: Také máslo, smetana, sýr, tvaroh, jogurt a výrobky bez laktózy. Bývá v knedlících a omáčkách.
      english: Also butter, cream, cheese, curd, yoghurt and lactose-free products. It is often in dumplings and sauces.
  egg:
    target: vejce
    english: eggs
    detail:
      target: Také v knedlících, trojobalu, nudlích, majonéze a tatarské omáčce.
      english: Also in dumplings, breadcrumb coating, noodles, mayonnaise and tartare sauce.
  fish:
    target: ryby
    english: fish
    detail:
      target: Také ančovičky, rybí vývar, rybí omáčka a worcester.
      english: Also anchovies, fish stock, fish sauce and Worcestershire sauce.
  shellfish:
    target: korýši a měkkýši
    english: crustaceans and molluscs
    detail:
      target: Krevety, krabi, humři, raci, mušle, ústřice, šneci, kalamáry a chobotnice, také ústřicová omáčka.
      english: Prawns, crabs, lobsters, crayfish, mussels, oysters, snails, squid and octopus, also oyster sauce.
  crustaceans:
    target: korýši
    english: crustaceans
    detail:
      target: Krevety, krabi, humři a raci, také vývar a pasta z nich.
      english: Prawns, crabs, lobsters and crayfish, also stock and paste made from them.
  prawn:
    target: krevety
    english: prawns
    detail:
      target: Také krevetová pasta a vývar z krevet.
      english: Also shrimp paste and prawn stock.
  crab:
    target: krab
    english: crab
    detail:
      target: Také krabí tyčinky a pomazánka z nich.
      english: Also crab sticks and spread made from them.
  molluscs:
    target: měkkýši
    english: molluscs
    detail:
      target: Mušle, ústřice, šneci, kalamáry a chobotnice, také ústřicová omáčka.
      english: Mussels, oysters, snails, squid and octopus, also oyster sauce.
  soy:
    target: sója
    english: soya
    detail:
      target: Také sójová omáčka, tofu, sójový lecitin a sójová bílkovina v uzeninách.
      english: Also soy sauce, tofu, soya lecithin and soya protein in sausages.
  sesame:
    target: sezam
    english: sesame
    detail:
      target: Také sezamový olej, tahini a semínka na pečivu.
      english: Also sesame oil, tahini and seeds on bread.
  celery:
    target: celer
    english: celery
    detail:
      target: Bulva, řapíky i nať. Bývá ve vývaru, svíčkové, bramborovém salátu a kořenicích směsích.
      english: Root, stalks and leaves. It is often in stock, svíčková sauce, potato salad and seasoning mixes.
  mustard:
    target: hořčice
    english: mustard
    detail:
      target: Také hořčičné semínko. Bývá v omáčkách, majonéze, uzeninách a nakládaných okurkách.
      english: Also mustard seed. It is often in sauces, mayonnaise, sausages and pickled gherkins.
  sulphites:
    target: siřičitany
    english: sulphites
    detail:
      target: Také oxid siřičitý. Bývají ve víně, octu, sušeném ovoci a křenu ze sklenice.
      english: Also sulphur dioxide. They are often in wine, vinegar, dried fruit and horseradish from a jar.
  lupin:
    target: vlčí bob
    english: lupin
    detail:
      target: Neboli lupina, také lupinová mouka v pečivu.
      english: Also called lupine, including lupin flour in baked goods.
  lactose:
    target: laktóza
    english: lactose
    detail:
      target: Mléko, smetana, tvaroh, čerstvé sýry a zmrzlina, také smetanové omáčky.
      english: Milk, cream, curd, fresh cheeses and ice cream, also cream sauces.
  vegetarian:
    target: maso, ryby a mořské plody
    english: meat, fish and seafood
    detail:
      target: 'Vegetariánská strava: také bez drůbeže, uzenin, slaniny, sádla, masového vývaru a želatiny.'
      english: 'Vegetarian diet: also no poultry, sausages, bacon, lard, meat stock or gelatine.'
  vegan:
    target: všechny živočišné produkty
    english: all animal products
    detail:
      target: 'Veganská strava: bez masa, ryb, mléka, másla, sýra, vajec, medu, sádla, masového vývaru a želatiny.'
      english: 'Vegan diet: no meat, fish, milk, butter, cheese, eggs, honey, lard, meat stock or gelatine.'
  halal:
    target: vepřové, alkohol a maso, které není halal
    english: pork, alcohol and meat that is not halal
    detail:
      target: 'Strava halal: také bez sádla, slaniny, vepřové želatiny a piva či vína v omáčce.'
      english: 'Halal diet: also no lard, bacon, pork gelatine, or beer or wine in the sauce.'
  kosher:
    target: vepřové, korýši, měkkýši a maso, které není košer
    english: pork, shellfish and meat that is not kosher
    detail:
      target: 'Košer strava: také bez sádla a krve, a nikdy maso společně s mléčnými výrobky.'
      english: 'Kosher diet: also no lard or blood, and never meat together with dairy products.'
  pork:
    target: vepřové maso
    english: pork
    detail:
      target: Také šunka, slanina, špek, uzeniny, sádlo, škvarky a vepřový vývar.
      english: Also ham, bacon, bacon fat, sausages, lard, crackling and pork stock.
  alcohol:
    target: alkohol
    english: alcohol
    detail:
      target: Také pivo a víno v omáčkách a rum v zákuscích.
      english: Also beer and wine in sauces, and rum in cakes.
  wheelchair:
    target: invalidní vozík
    english: wheelchair
    detail:
      target: Je potřeba bezbariérový přístup bez schodů.
      english: Step-free access is needed.
  limited_walking:
    target: omezená schopnost chůze
    english: limited walking ability
    detail:
      target: Pomůže krátká cesta, výtah a místo k sezení.
      english: A short route, a lift and a seat help.
  blind:
    target: nevidomost
    english: blindness
    detail:
      target: Prosím popisujte věci slovy a nabídněte doprovod.
      english: Please describe things in words and offer to guide.
  low_vision:
    target: slabozrakost
    english: low vision
    detail:
      target: Pomůže velké písmo nebo přečtení nahlas.
      english: Large print or reading aloud helps.
  deaf:
    target: hluchota
    english: deafness
    detail:
      target: Prosím pište na papír nebo do telefonu.
      english: Please write on paper or on a phone.
  hard_of_hearing:
    target: nedoslýchavost
    english: hearing loss
    detail:
      target: Prosím mluvte zřetelně a tak, aby vám bylo vidět na ústa.
      english: Please speak clearly and so that your mouth can be seen.
  assistance_dog:
    target: asistenční pes
    english: assistance dog
    detail:
      target: Pes pracuje a musí zůstat u svého majitele. Prosím nehlaďte ho.
      english: The dog is working and must stay with its owner. Please do not stroke it.
