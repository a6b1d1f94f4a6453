note: >-
  Greet the cashier with “Dobrý den” and pack your own bag. Cheese and ham are ordered in “deka”, units of ten grams, so “deset deka” is 100
  g. Cash totals are rounded to whole crowns, and larger shops close on some public holidays.
sections:
  Finding things:
    where-baskets:
      target: Kde jsou košíky?
      english: Where are the baskets?
      responses:
        - target: Hned u vchodu.
          meaning: Right by the entrance.
        - target: Máme jen vozíky.
          meaning: We only have trolleys.
    give-change-trolley:
      target: Rozměníte mi na vozík?
      english: Could you give me change for a trolley?
      responses:
        - target: Tady máte dvě desetikoruny.
          meaning: Here are two ten-crown coins.
        - target: Vezměte si žeton.
          meaning: Take a token.
    where-find-milk:
      intent: ask_find_food
      target: Kde najdu {food}?
      english: Where will I find {food}?
      slots: {food: grocery}
      responses:
        - target: Vzadu vlevo, ukážu vám to.
          meaning: At the back on the left. I’ll show you.
        - target: To bohužel nevedeme.
          meaning: I’m afraid we don’t stock that.
    find-eggs:
      target: Nemůžu najít vajíčka.
      english: I can’t find the eggs.
      responses:
        - target: Jsou vedle mouky.
          meaning: They’re next to the flour.
        - target: Dnes už došla.
          meaning: They’ve sold out today.
    which-water-still:
      intent: ask_water_still
      target: Která voda je neperlivá?
      english: Which water is still?
      responses:
        - target: Ta s modrým víčkem.
          meaning: The one with the blue cap.
        - target: Celá spodní police.
          meaning: The whole bottom shelf.
    where-gluten-free-shelf:
      target: Kde máte bezlepkové potraviny?
      english: Where is your gluten-free food?
      responses:
        - target: U zdravé výživy.
          meaning: By the health foods.
        - target: Zvláštní regál nemáme.
          meaning: We don’t have a separate shelf.
    sell-plant-milk:
      target: Máte rostlinné mléko?
      english: Do you sell plant milk?
      responses:
        - target: Ovesné a sójové.
          meaning: Oat and soya.
        - target: Teď zrovna ne.
          meaning: Not at the moment.
    more-stockroom:
      target: Nemáte toho víc ve skladu?
      english: Is there more of this in the stockroom?
      responses:
        - target: Dojdu se podívat.
          meaning: I’ll go and look.
        - target: Přivezou to zítra.
          meaning: It’s being delivered tomorrow.
    pass-from-top-shelf:
      intent: ask_reach_shelf
      target: Podáte mi to z horní police?
      english: Could you pass me that from the top shelf?
      responses:
        - target: Tohle?
          meaning: This one?
          answers:
            - target: Ano, děkuji.
              english: Yes, thank you.
            - target: Ne, to vedle.
              english: No, the one next to it.
        - target: Moment, dojdu pro schůdky.
          meaning: One moment, I’ll fetch the steps.
    which-flour-pancakes:
      target: Která mouka je na palačinky?
      english: Which flour is for pancakes?
      responses:
        - target: Hladká.
          meaning: The fine one, hladká.
        - target: Tahle ne, ta je hrubá.
          meaning: Not this one. It’s coarse.
    whipping-cream:
      target: Je tohle smetana ke šlehání?
      english: Is this whipping cream?
      responses:
        - target: Ano, je.
          meaning: Yes, it is.
        - target: Ne, ta je zakysaná.
          meaning: No, that’s soured cream.
    chilled-beer:
      target: Máte vychlazené pivo?
      english: Is there any chilled beer?
      responses:
        - target: V lednici u pokladen.
          meaning: In the fridge by the tills.
        - target: Jen z regálu.
          meaning: Only off the shelf.
  Household and baby:
    stock-nappies:
      target: Vedete dětské plenky?
      english: Do you stock nappies?
      responses:
        - target: Ano, v poslední uličce.
          meaning: Yes, in the last aisle.
        - target: Ne, zkuste drogerii.
          meaning: No, try the toiletries shop.
    looking-toothpaste:
      target: Hledám zubní pastu.
      english: I’m looking for toothpaste.
      responses:
        - target: Je u šamponů.
          meaning: It’s by the shampoo.
        - target: Pojďte, ukážu vám to.
          meaning: Come, I’ll show you.
    sell-batteries:
      target: Prodáváte baterie?
      english: Do you sell batteries?
      responses:
        - target: Visí u pokladny.
          meaning: They’re hanging by the till.
        - target: Jaké potřebujete?
          meaning: Which ones do you need?
          answers:
            - target: Tužkové.
              english: AA.
            - target: Mikrotužkové.
              english: AAA.
            - target: Takovéhle.
              english: Ones like this.
    ask-baby-products:
      intent: ask_baby_products
      target: Kde máte plenky a dětskou výživu?
      english: Where are the nappies and baby food?
      responses:
        - target: V uličce s drogerií.
          meaning: In the toiletries aisle.
        - target: Máme jen přesnídávky.
          meaning: We only have fruit purées.
    ask-batteries:
      intent: ask_batteries
      target: Máte baterie, jako je tahle?
      english: Do you have batteries like this one?
      responses:
        - target: Ano, u pokladny.
          meaning: Yes, by the till.
        - target: Takové bohužel nemáme.
          meaning: I’m afraid we don’t have that kind.
  Fresh food:
    hundred-grams-ham:
      intent: order_deli_weight
      target: '{weight} {food}, prosím.'
      english: '{weight} {food}, please.'
      slots: {weight: weight, food: of_deli}
      responses:
        - target: Může být o trochu víc?
          meaning: Is a little over all right?
          answers:
            - target: Ano, může.
              english: Yes, it is.
            - target: Ne, trochu uberte.
              english: No, take a little off.
        - target: Který druh?
          meaning: Which kind?
          answers:
            - target: Tenhle.
              english: This one.
            - target: Ten v akci.
              english: The one on offer.
    little-over-all-right:
      speakerRole: staff
      target: Může být o trochu víc?
      english: Is a little over all right?
      responses:
        - target: Ano, nechte to tak.
          meaning: Yes, leave it.
        - target: Ne, trochu uberte.
          meaning: No, take a little off.
    hundred-fifty-grams-cheese:
      target: Patnáct deka toho sýra.
      english: A hundred and fifty grams of that cheese.
      responses:
        - target: Plátky, nebo vcelku?
          meaning: Sliced or in one piece?
          answers:
            - target: Plátky.
              english: Sliced.
            - target: Vcelku.
              english: In one piece.
        - target: Toho uzeného?
          meaning: The smoked one?
          answers:
            - target: Ano, toho.
              english: Yes, that one.
            - target: Ne, toho vedle.
              english: No, the one next to it.
    small-tub-salami-mayonnaise:
      target: Malý kelímek vlašského salátu.
      english: A small tub of the salami and mayonnaise salad.
      responses:
        - target: Stačí takhle?
          meaning: Is this much enough?
          answers:
            - target: Ano, to stačí.
              english: Yes, that’s enough.
            - target: Ještě trochu.
              english: A little more.
        - target: Zbyl jen bramborový.
          meaning: There’s only potato salad left.
    what-meat-salami-made:
      target: Z jakého masa je ten salám?
      english: What meat is that salami made from?
      responses:
        - target: Z vepřového a hovězího.
          meaning: Pork and beef.
        - target: Ten je drůbeží.
          meaning: That one is poultry.
    weigh-fruit:
      intent: ask_weigh_produce
      target: Musím si ovoce zvážit?
      english: Do I have to weigh the fruit?
      responses:
        - target: Ano, váha je tamhle.
          meaning: Yes, the scales are over there.
        - target: Ne, váží se u pokladny.
          meaning: No, it’s weighed at the till.
    those-apples-czech:
      target: Jsou ta jablka česká?
      english: Are those apples Czech?
      responses:
        - target: Ano, z Moravy.
          meaning: Yes, from Moravia.
        - target: Ne, z Polska.
          meaning: No, from Poland.
    what-use-by-date:
      intent: ask_use_by_date
      target: Do kdy se to musí spotřebovat?
      english: What’s the use-by date?
      responses:
        - target: Do pátku.
          meaning: Friday.
        - target: Datum je na víčku.
          meaning: The date is on the lid.
    where-return-bottles:
      target: Kam se vracejí lahve?
      english: Where do I return bottles?
      responses:
        - target: Do automatu u vchodu.
          meaning: To the machine by the entrance.
        - target: Tyhle nejsou vratné.
          meaning: These aren’t returnable.
  At the till:
    till-open:
      intent: ask_till_open
      target: Je tahle pokladna otevřená?
      english: Is this till open?
      responses:
        - target: Ano, pojďte sem.
          meaning: Yes, come over.
        - target: Už končím, běžte vedle.
          meaning: I’m closing. Go to the next one.
    loyalty-card:
      speakerRole: staff
      target: Máte naši kartičku?
      english: Do you have our loyalty card?
      responses:
        - target: Nemám.
          meaning: I don’t.
        - target: Dá se založit hned?
          meaning: Can I get one now?
    how-many-rolls-got:
      speakerRole: staff
      target: Kolik máte rohlíků?
      english: How many rolls have you got?
      responses:
        - target: '{rolls}.'
          meaning: '{rolls}.'
          slots: {rolls: rolls=6}
        - target: Čtyři a jednu housku.
          meaning: Four, and one plaited roll.
    eighteen-over:
      speakerRole: staff
      target: Bylo vám už osmnáct?
      english: Are you eighteen or over?
      responses:
        - target: Ano, tady je doklad.
          meaning: Yes, here’s my ID.
        - target: Doklad u sebe nemám.
          meaning: I haven’t any ID on me.
    cash-card:
      speakerRole: staff
      target: Hotově, nebo kartou?
      english: Cash or card?
      responses:
        - target: Kartou, prosím.
          meaning: By card, please.
        - target: Zaplatím hotově.
          meaning: I’ll pay cash.
    want-receipt:
      speakerRole: staff
      target: Chcete účtenku?
      english: Do you want the receipt?
      responses:
        - target: Ano, prosím.
          meaning: Yes, please.
        - target: Není třeba.
          meaning: No need.
    discount-apply-without-app:
      target: Platí ta sleva i bez aplikace?
      english: Does the discount apply without the app?
      responses:
        - target: Ano, pro každého.
          meaning: Yes, for everyone.
        - target: Ne, jen pro členy.
          meaning: No, members only.
    take-euros-too:
      target: Berete i eura?
      english: Do you take euros too?
      responses:
        - target: Jen bankovky, vracíme v korunách.
          meaning: Notes only, with change in crowns.
        - target: Ne, jen koruny.
          meaning: No, only crowns.
    bottle-deposit-slip:
      target: Mám tu lístek za lahve.
      english: I have a bottle deposit slip.
      responses:
        - target: Odečtu vám to.
          meaning: I’ll deduct it.
        - target: Ten je z jiného obchodu.
          meaning: That’s from another shop.
    won-take-after-all:
      target: Tohle si nakonec nevezmu.
      english: I won’t take this after all.
      responses:
        - target: Nechte to tady.
          meaning: Leave it here.
        - target: Musím zavolat vedoucí.
          meaning: I’ll have to call the supervisor.
    get-cashback-here:
      target: Můžu si u vás vybrat hotovost?
      english: Can I get cashback here?
      responses:
        - target: Ano, kolik chcete?
          meaning: Yes, how much do you want?
          answers:
            - target: '{sum}.'
              english: '{sum}.'
              slots: {sum: small_sum=1000}
            - target: Kolik můžu vybrat nejvíc?
              english: What’s the most I can take out?
        - target: Na zahraniční kartu to nejde.
          meaning: It doesn’t work with a foreign card.
  Bags:
    want-bag:
      speakerRole: staff
      target: Budete chtít tašku?
      english: Will you want a bag?
      responses:
        - target: Jednu papírovou.
          meaning: One paper one.
        - target: Mám svoji.
          meaning: I have my own.
    ask-carrier-bag:
      intent: ask_carrier_bag
      target: Jednu tašku, prosím.
      english: A bag, please.
      responses:
        - target: Papírovou, nebo igelitovou?
          meaning: Paper or plastic?
          answers:
            - target: Papírovou.
              english: Paper.
            - target: Igelitovou.
              english: Plastic.
        - target: Tašky jsou pod pásem.
          meaning: The bags are under the belt.
    decline-carrier-bag:
      intent: decline_carrier_bag
      target: Tašku nepotřebuji.
      english: I don’t need a bag.
      responses:
        - target: Dobře.
          meaning: All right.
        - target: Ani sáček na pečivo?
          meaning: Not even a small bag for the bread?
          answers:
            - target: Sáček ano, děkuji.
              english: A small bag, yes, thank you.
            - target: Ne, děkuji.
              english: No, thank you.
  Problems:
    shelf-showed-different-price:
      intent: report_wrong_price
      target: Na regálu byla jiná cena.
      english: The shelf showed a different price.
      responses:
        - target: Ověřím to.
          meaning: I’ll check it.
        - target: To je cena s kartičkou.
          meaning: That’s the loyalty card price.
    receipt-twice:
      target: Tohle je na účtence dvakrát.
      english: This is on the receipt twice.
      responses:
        - target: Máte pravdu, vrátím vám peníze.
          meaning: You’re right. I’ll refund you.
        - target: Vyřídí to na informacích.
          meaning: The information desk will sort it out.
    get-scan:
      target: Nejde mi to naskenovat.
      english: I can’t get this to scan.
      responses:
        - target: Zadám to ručně.
          meaning: I’ll key it in.
        - target: Pečivo vyberte na obrazovce.
          meaning: Choose bread on the screen.
    how-exit-gate-open:
      target: Jak se otevírá ta branka?
      english: How does the exit gate open?
      responses:
        - target: Přiložte účtenku.
          meaning: Scan your receipt.
        - target: Já vás pustím.
          meaning: I’ll let you out.
    out-date:
      target: Tohle je prošlé.
      english: This is out of date.
      responses:
        - target: Omlouvám se, vezměte si jiné.
          meaning: I’m sorry, take another.
        - target: Máte účtenku?
          meaning: Do you have the receipt?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ne, nemám.
              english: No, I don’t.
    open-public-holiday:
      target: Budete mít ve svátek otevřeno?
      english: Will you be open on the public holiday?
      responses:
        - target: Ano, jako obvykle.
          meaning: Yes, as usual.
        - target: Ne, jen večerka naproti.
          meaning: No, only the corner shop opposite.
    ask-self-checkout-help:
      intent: ask_self_checkout_help
      target: Pomůžete mi se samoobslužnou pokladnou?
      english: Could you help me with the self-checkout?
      responses:
        - target: Už jdu, přepnu vám ji do angličtiny.
          meaning: Coming. I’ll switch it to English for you.
        - target: Tahle nefunguje, jděte k vedlejší.
          meaning: This one isn’t working. Use the next one.
