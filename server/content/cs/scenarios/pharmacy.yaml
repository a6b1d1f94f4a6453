note: >-
  Look for a green cross and the word “Lékárna”; even ordinary painkillers are rarely sold in supermarkets. Wait behind the line, say “Dobrý
  den” and describe the symptom. The counter marked “Volný prodej” or “Bez receptu” needs no prescription, and doses in these replies are
  only examples.
sections:
  At the counter:
    prescription:
      speakerRole: staff
      target: Máte recept?
      english: Do you have a prescription?
      responses:
        - target: Ano, tady je.
          meaning: Yes, here it is.
        - target: Ne, chci něco bez receptu.
          meaning: No, I want something over the counter.
    is-it-for-you:
      speakerRole: staff
      target: Je to pro vás?
      english: Is it for you?
      responses:
        - target: Ano, pro mě.
          meaning: Yes, for me.
        - target: Ne, pro dítě.
          meaning: No, for a child.
    need-take-queue-number:
      target: Musím si vzít pořadové číslo?
      english: Do I need to take a queue number?
      responses:
        - target: Ano, u vchodu.
          meaning: Yes, by the entrance.
        - target: Ne, pojďte rovnou.
          meaning: No, come straight up.
    medicine-prescription-only:
      intent: ask_prescription_needed
      target: Je tenhle lék na předpis?
      english: Is this medicine prescription-only?
      responses:
        - target: Ano, musíte k lékaři.
          meaning: Yes, you need to see a doctor.
        - target: Ne, je volně prodejný.
          meaning: No, it’s sold over the counter.
    accept-foreign-prescription:
      intent: present_prescription
      target: Přijmete zahraniční recept?
      english: Will you accept a foreign prescription?
      responses:
        - target: Ukažte, podívám se.
          meaning: Show me and I’ll have a look.
        - target: Tenhle ne, potřebujete český.
          meaning: Not this one. You need a Czech one.
    anything-same-active-ingredient:
      intent: ask_equivalent_medicine
      target: Máte něco se stejnou účinnou látkou?
      english: Have you anything with the same active ingredient?
      responses:
        - target: Ano, jen se to jinak jmenuje.
          meaning: Yes, it just has a different name.
        - target: U nás se to neprodává.
          meaning: It isn’t sold in this country.
    run-out-daily-medication:
      target: Došly mi léky, které beru denně.
      english: I’ve run out of my daily medication.
      responses:
        - target: Máte od nich krabičku?
          meaning: Do you have the box?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ne, ale napíšu vám název.
              english: No, but I’ll write down the name.
        - target: Předepíšou vám je na pohotovosti.
          meaning: The out-of-hours clinic can prescribe it.
    ask-medicine-by-name:
      intent: ask_medicine_by_name
      target: Máte {medicine}?
      english: Do you have {medicine}?
      slots: {medicine: medicine}
      responses:
        - target: Ano, hned to přinesu.
          meaning: Yes, I’ll fetch it now.
        - target: Na to potřebujete recept.
          meaning: You need a prescription for that.
        - target: Teď ne, ale můžu to objednat.
          meaning: Not at the moment, but I can order it.
    ask-painkiller:
      intent: ask_painkiller
      target: Potřebuji něco proti bolesti.
      english: I need a painkiller.
      responses:
        - target: Paracetamol, nebo ibuprofen?
          meaning: Paracetamol or ibuprofen?
          answers:
            - target: Paracetamol.
              english: Paracetamol.
            - target: Ibuprofen.
              english: Ibuprofen.
            - target: Co mi doporučíte?
              english: What do you recommend?
        - target: Co vás bolí?
          meaning: What hurts?
          answers:
            - target: Bolí mě {part}.
              english: My {part} hurts.
              slots: {part: body_part=head}
            - target: Mám menstruační bolesti.
              english: I have period pain.
    report-medicine-run-out:
      intent: report_medicine_run_out
      target: Už nemám {medicine}.
      english: I’ve run out of {medicine}.
      slots: {medicine: regular_medicine=insulin}
      responses:
        - target: Máte recept nebo krabičku?
          meaning: Do you have a prescription or the box?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ne, nemám.
              english: No, I don’t.
        - target: Recept vám napíšou na pohotovosti.
          meaning: The out-of-hours clinic will write you a prescription.
    ask-private-word:
      intent: ask_private_word
      target: Můžu s vámi mluvit v soukromí?
      english: May I speak to you in private?
      responses:
        - target: Jistě, pojďte stranou.
          meaning: Certainly, come to one side.
        - target: Moment, jen obsloužím zákazníka.
          meaning: One moment, I’ll just serve this customer.
    ask-duty-pharmacy:
      intent: ask_duty_pharmacy
      target: Která lékárna má teď otevřeno?
      english: Which pharmacy is open now?
      responses:
        - target: Ta u nemocnice, má pohotovost.
          meaning: The one by the hospital. It’s on duty.
        - target: Tady žádná, až ráno.
          meaning: None here until morning.
  Symptoms:
    need-something-headache:
      intent: ask_remedy_for_symptom
      target: Potřebuji něco {symptom}.
      english: I need something {symptom}.
      slots: {symptom: for_symptom}
      responses:
        - target: Zkuste tohle, je to bez receptu.
          meaning: Try this. It needs no prescription.
        - target: Jak dlouho to máte?
          meaning: How long have you had it?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration}
            - target: Od dnešního rána.
              english: Since this morning.
        - target: S tím jděte radši k lékaři.
          meaning: You’d better see a doctor about that.
    how-long-has-been:
      speakerRole: staff
      target: Jak dlouho to trvá?
      english: How long has it been going on?
      responses:
        - target: Od včerejška.
          meaning: Since yesterday.
        - target: Skoro týden.
          meaning: Nearly a week.
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration=three_days}
    sore-throat:
      intent: report_sore_throat
      target: Bolí mě v krku.
      english: I have a sore throat.
      responses:
        - target: Zkuste tyhle pastilky.
          meaning: Try these lozenges.
        - target: Máte i teplotu?
          meaning: Do you have a temperature too?
          answers:
            - target: Ano.
              english: Yes.
            - target: Ne.
              english: No.
            - target: Nevím.
              english: I don’t know.
    cough:
      target: Mám kašel.
      english: I have a cough.
      responses:
        - target: Suchý, nebo vlhký?
          meaning: Dry or chesty?
          answers:
            - target: Suchý.
              english: Dry.
            - target: Vlhký.
              english: Chesty.
        - target: Dám vám sirup.
          meaning: I’ll give you a syrup.
    cold-blocked-nose:
      target: Mám rýmu a ucpaný nos.
      english: I have a cold and a blocked nose.
      responses:
        - target: Tenhle sprej vám uvolní nos.
          meaning: This spray will clear your nose.
        - target: Zkuste sprej s mořskou vodou.
          meaning: Try a seawater spray.
    child-has-fever:
      intent: report_child_fever
      target: Dítě má horečku.
      english: My child has a fever.
      responses:
        - target: Kolik mu je a kolik váží?
          meaning: How old and how heavy is the child?
          answers:
            - target: '{age}, váhu vám napíšu.'
              english: '{age}. I’ll write down the weight.'
              slots: {age: child_age}
            - target: Je to miminko, váhu vám napíšu.
              english: It’s a baby. I’ll write down the weight.
        - target: S miminkem jděte hned k lékaři.
          meaning: With a baby, go to a doctor at once.
    hay-fever-bothering:
      target: Trápí mě senná rýma.
      english: My hay fever is bothering me.
      responses:
        - target: Chcete tablety, nebo kapky?
          meaning: Do you want tablets or drops?
          answers:
            - target: Tablety.
              english: Tablets.
            - target: Kapky.
              english: Drops.
        - target: Tyhle tablety nezpůsobují ospalost.
          meaning: These tablets don’t cause drowsiness.
    toothache:
      target: Bolí mě zub.
      english: I have toothache.
      responses:
        - target: Tohle pomůže, ale jděte k zubaři.
          meaning: This will help, but see a dentist.
        - target: Máte oteklou tvář?
          meaning: Is your cheek swollen?
          answers:
            - target: Ano, trochu.
              english: Yes, a little.
            - target: Ne.
              english: No.
    report-cold:
      intent: report_cold
      target: Mám rýmu a kašel.
      english: I have a cold and a cough.
      responses:
        - target: Máte i horečku?
          meaning: Do you have a fever too?
          answers:
            - target: Ano.
              english: Yes.
            - target: Ne.
              english: No.
        - target: Dám vám sirup a sprej do nosu.
          meaning: I’ll give you a syrup and a nasal spray.
    report-daughter-fever:
      intent: report_daughter_fever
      target: Moje dcera má horečku.
      english: My daughter has a fever.
      responses:
        - target: Napište mi, kolik jí je a kolik váží.
          meaning: Write down her age and weight.
        - target: Raději s ní běžte k lékaři.
          meaning: You’d better take her to a doctor.
  Stomach and bladder:
    diarrhoea:
      intent: report_diarrhoea
      target: Mám průjem.
      english: I have diarrhoea.
      responses:
        - target: Vezměte si tohle a hodně pijte.
          meaning: Take this and drink plenty.
        - target: Je v tom krev?
          meaning: Is there any blood in it?
          answers:
            - target: Ano.
              english: Yes.
            - target: Ne.
              english: No.
    feel-sick:
      target: Je mi špatně od žaludku.
      english: I feel sick.
      responses:
        - target: Zvracíte?
          meaning: Are you vomiting?
          answers:
            - target: Ano, zvracím.
              english: Yes, I am.
            - target: Ne, nezvracím.
              english: No, I’m not.
        - target: Zkuste tyhle kapky.
          meaning: Try these drops.
    heartburn:
      target: Pálí mě žáha.
      english: I have heartburn.
      responses:
        - target: Tyhle tablety se žvýkají.
          meaning: These tablets are for chewing.
        - target: Bolí vás i na hrudi?
          meaning: Do you have chest pain too?
          answers:
            - target: Ano.
              english: Yes.
            - target: Ne.
              english: No.
    something-constipation:
      target: Máte něco na zácpu?
      english: Do you have something for constipation?
      responses:
        - target: Sirup, nebo čípky?
          meaning: Syrup or suppositories?
          answers:
            - target: Sirup.
              english: Syrup.
            - target: Čípky.
              english: Suppositories.
        - target: Tohle zabere do rána.
          meaning: This will work by morning.
    report-urine-burning:
      intent: report_urine_burning
      target: Pálí mě při močení.
      english: It burns when I pee.
      responses:
        - target: Máte horečku nebo bolesti zad?
          meaning: Do you have a fever or back pain?
          answers:
            - target: Ano.
              english: Yes.
            - target: Ne.
              english: No.
        - target: To by měl vidět lékař, možná potřebujete antibiotika.
          meaning: A doctor should see that. You may need antibiotics.
  Skin and injuries:
    tick-what-remove:
      target: Mám klíště, čím ho vytáhnu?
      english: I have a tick. What do I remove it with?
      responses:
        - target: Touhle pinzetou, pak to vydezinfikujte.
          meaning: With these tweezers. Then disinfect it.
        - target: Když to zčervená, jděte k lékaři.
          meaning: If it turns red, see a doctor.
    rash-very-itchy:
      target: Ta vyrážka hodně svědí.
      english: This rash is very itchy.
      responses:
        - target: Namažte to tímhle gelem.
          meaning: Put this gel on it.
        - target: To by měl vidět lékař.
          meaning: A doctor should see that.
    back-sunburnt:
      target: Mám záda spálená od slunce.
      english: My back is sunburnt.
      responses:
        - target: Pomůže chladivá pěna.
          meaning: A cooling foam will help.
        - target: Máte puchýře?
          meaning: Do you have blisters?
          answers:
            - target: Ano.
              english: Yes.
            - target: Ne, jen je to červené.
              english: No, it’s just red.
    ankle-swollen:
      target: Mám oteklý kotník.
      english: My ankle is swollen.
      responses:
        - target: Dám vám obinadlo a mast.
          meaning: I’ll give you a bandage and ointment.
        - target: Radši jděte na rentgen.
          meaning: You’d better get an X-ray.
    inflamed-eye:
      target: Mám zánět v oku.
      english: I have an inflamed eye.
      responses:
        - target: Nosíte čočky?
          meaning: Do you wear contact lenses?
          answers:
            - target: Ano, nosím.
              english: Yes, I do.
            - target: Ne, nenosím.
              english: No, I don’t.
        - target: Jestli špatně vidíte, jděte hned k lékaři.
          meaning: If your sight is affected, see a doctor at once.
    report-sunburn:
      intent: report_sunburn
      target: Spálil jsem se na slunci.
      feminineForm: Spálila jsem se na slunci.
      english: I’ve got sunburnt.
      responses:
        - target: Chlaďte to a použijte tuhle pěnu.
          meaning: Cool it and use this foam.
        - target: Jestli máte puchýře nebo horečku, jděte k lékaři.
          meaning: If you have blisters or a fever, see a doctor.
    report-swollen-bite:
      intent: report_swollen_bite
      target: Něco mě štíplo a je to oteklé.
      english: I’ve been bitten and it’s swollen.
      responses:
        - target: Dám vám na to gel.
          meaning: I’ll give you a gel for it.
        - target: Dýchá se vám normálně?
          meaning: Are you breathing normally?
          answers:
            - target: Ano, normálně.
              english: Yes, normally.
            - target: Ne, špatně se mi dýchá.
              english: No, I’m finding it hard to breathe.
    report-jellyfish-sting:
      intent: report_jellyfish_sting
      target: Žahla mě medúza.
      english: I’ve been stung by a jellyfish.
      responses:
        - target: Ukažte mi to, prosím.
          meaning: Show me, please.
        - target: S tím raději běžte k lékaři.
          meaning: You’d better see a doctor with that.
    report-mild-allergic-reaction:
      intent: report_mild_allergic_reaction
      target: Myslím, že mám alergickou reakci.
      english: I think I’m having an allergic reaction.
      responses:
        - target: Špatně se vám dýchá, nebo vám otékají rty či jazyk?
          meaning: Are you having trouble breathing, or are your lips or tongue swelling?
          answers:
            - target: Ano. Zavolejte sanitku.
              english: Yes. Call an ambulance.
            - target: Ne, nic z toho.
              english: No, none of that.
        - target: Běžte hned k lékaři.
          meaning: See a doctor right away.
  Taking medicine:
    how-often-should-take:
      answerInput: dose
      target: Jak často to mám brát?
      english: How often should I take it?
      responses:
        - target: Jednou denně.
          meaning: Once a day.
        - target: Napíšu vám to na krabičku.
          meaning: I’ll write it on the box.
    before-after-food:
      intent: ask_take_with_food
      target: Před jídlem, nebo po jídle?
      english: Before or after food?
      responses:
        - target: Po jídle.
          meaning: After food.
        - target: Ráno nalačno.
          meaning: In the morning on an empty stomach.
    drive-after-taking:
      target: Můžu po tom řídit?
      english: Can I drive after taking it?
      responses:
        - target: Ano, můžete.
          meaning: Yes, you can.
        - target: Neřiďte, způsobuje to ospalost.
          meaning: Don’t drive. It causes drowsiness.
    may-drink-alcohol:
      target: Smím k tomu pít alkohol?
      english: May I drink alcohol with it?
      responses:
        - target: Ne, vůbec.
          meaning: No, none at all.
        - target: Radši ne.
          meaning: Better not.
    need-fridge:
      target: Musí to být v lednici?
      english: Does it need to be in the fridge?
      responses:
        - target: Ano, po otevření.
          meaning: Yes, once opened.
        - target: Ne, stačí pokojová teplota.
          meaning: No, room temperature is fine.
    ask-dose:
      intent: ask_dose
      target: Kolik toho mám brát a jak často?
      english: How much do I take, and how often?
      responses:
        - target: Napíšu vám dávkování na krabičku.
          meaning: I’ll write the dose on the box.
        - target: Přesně tak, jak předepsal lékař.
          meaning: Exactly as the doctor prescribed.
    ask-drowsiness:
      intent: ask_drowsiness
      target: Způsobuje to ospalost?
      english: Does it cause drowsiness?
      responses:
        - target: Může, radši neřiďte.
          meaning: It can. Better not drive.
        - target: Obvykle ne.
          meaning: Not usually.
  Precautions:
    taking-other-medicines:
      speakerRole: staff
      target: Berete nějaké další léky?
      english: Are you taking any other medicines?
      responses:
        - target: Ano, tady je seznam.
          meaning: Yes, here’s the list.
        - target: Ne, žádné.
          meaning: No, none.
        - target: Ano, beru {medicine}.
          meaning: Yes, I take {medicine}.
          slots: {medicine: regular_medicine}
    allergic-medicine:
      speakerRole: staff
      target: Máte alergii na nějaký lék?
      english: Are you allergic to any medicine?
      responses:
        - target: Ano, {medicine}.
          meaning: Yes, {medicine}.
          slots: {medicine: to_medicine}
        - target: O žádné nevím.
          meaning: Not that I know of.
    pregnant-take:
      intent: ask_safe_in_pregnancy
      target: Jsem těhotná, můžu to užívat?
      english: I’m pregnant. Can I take this?
      responses:
        - target: Ano, tohle můžete.
          meaning: Yes, you can take this.
        - target: Ne, poraďte se s lékařem.
          meaning: No, consult a doctor.
    ask-safe-breastfeeding:
      intent: ask_safe_breastfeeding
      target: Můžu to užívat, když kojím?
      english: Can I take this while breastfeeding?
      responses:
        - target: Ano, tohle při kojení můžete.
          meaning: Yes, you can take this while breastfeeding.
        - target: Ne, najdu vám něco jiného.
          meaning: No, I’ll find you something else.
    ask-drug-interaction:
      intent: ask_drug_interaction
      target: Beru {medicine}. Můžu k tomu užívat i tohle?
      english: I take {medicine}. Can I take this as well?
      slots: {medicine: regular_medicine=warfarin}
      responses:
        - target: Ano, to se kombinovat může.
          meaning: Yes, those can be combined.
        - target: Ne, to spolu neberte.
          meaning: No, don’t take them together.
        - target: Musím to ověřit.
          meaning: I need to check.
    ask-child-suitable:
      intent: ask_child_suitable
      target: Je to vhodné {child}?
      english: Is this suitable {child}?
      slots: {child: for_child}
      responses:
        - target: Ano, pro tenhle věk je to vhodné.
          meaning: Yes, it’s suitable for that age.
        - target: Ne, dám vám dětskou variantu.
          meaning: No, I’ll give you the children’s version.
    state-diabetes:
      intent: state_diabetes
      target: Mám cukrovku.
      english: I have diabetes.
      responses:
        - target: Ukažte mi, jaké léky berete.
          meaning: Show me which medicines you take.
        - target: Tak to se nejdřív poraďte s lékařem.
          meaning: In that case, ask a doctor first.
  Other needs:
    blister-plasters:
      intent: ask_blister_plasters
      target: Náplasti na puchýře, prosím.
      english: Blister plasters, please.
      responses:
        - target: Na patu, nebo na prsty?
          meaning: For the heel or the toes?
          answers:
            - target: Na patu.
              english: For the heel.
            - target: Na prsty.
              english: For the toes.
        - target: Mám jen obyčejné.
          meaning: I only have ordinary ones.
    looking-tick-repellent:
      target: Hledám repelent proti klíšťatům.
      english: I’m looking for tick repellent.
      responses:
        - target: Tenhle je i na komáry.
          meaning: This one works on mosquitoes too.
        - target: Má být i pro děti?
          meaning: Is it for children too?
          answers:
            - target: Ano, i pro děti.
              english: Yes, for children too.
            - target: Ne, jen pro dospělé.
              english: No, only for adults.
    stock-contact-lens-solution:
      target: Máte roztok na kontaktní čočky?
      english: Do you stock contact lens solution?
      responses:
        - target: Ano, i cestovní balení.
          meaning: Yes, in travel size too.
        - target: Zkuste optiku.
          meaning: Try the optician’s.
    need-morning-after-pill:
      intent: ask_morning_after_pill
      target: Potřebuji nouzovou antikoncepci.
      english: I need the morning-after pill.
      responses:
        - target: Před kolika hodinami to bylo?
          meaning: How many hours ago was it?
          answers:
            - target: Před méně než čtyřiadvaceti hodinami.
              english: Less than twenty-four hours ago.
            - target: Před jedním až třemi dny.
              english: One to three days ago.
            - target: Před více než třemi dny.
              english: More than three days ago.
        - target: Máme ji bez receptu.
          meaning: We sell it without a prescription.
    sanitary-towels-tampons:
      target: Prosím vložky a tampony.
      english: Sanitary towels and tampons, please.
      responses:
        - target: Jakou velikost?
          meaning: What size?
          answers:
            - target: Normální.
              english: Regular.
            - target: Ty nejsavější.
              english: The most absorbent.
        - target: Jsou v regálu za vámi.
          meaning: They’re on the shelf behind you.
    something-car-sickness:
      target: Máte něco proti nevolnosti v autě?
      english: Is there something for car sickness?
      responses:
        - target: Ano, berte to před cestou.
          meaning: Yes, take it before the journey.
        - target: Pro jaký věk?
          meaning: For what age?
          answers:
            - target: Pro dospělého.
              english: For an adult.
            - target: '{child}.'
              english: '{child}.'
              slots: {child: for_child=6}
    cheaper-alternative:
      target: Je nějaká levnější varianta?
      english: Is there a cheaper alternative?
      responses:
        - target: Tahle má stejné složení.
          meaning: This one has the same ingredients.
        - target: Jen menší balení.
          meaning: Only a smaller pack.
    receipt-insurer:
      target: Dáte mi doklad pro pojišťovnu?
      english: Could I have a receipt for my insurer?
      responses:
        - target: Ano, i s razítkem.
          meaning: Yes, stamped too.
        - target: Stačí vám účtenka?
          meaning: Is the till receipt enough?
          answers:
            - target: Ano, to stačí.
              english: Yes, that’s enough.
            - target: Ne, potřebuji i název léku a razítko.
              english: No, I need the medicine’s name and a stamp too.
    which-pharmacy-duty-night:
      target: Která lékárna má v noci službu?
      english: Which pharmacy is on duty at night?
      responses:
        - target: Ta v nemocnici.
          meaning: The one at the hospital.
        - target: Adresa je na dveřích.
          meaning: The address is on the door.
    ask-toiletry:
      intent: ask_toiletry
      target: Hledám {item}.
      english: I’m looking for {item}.
      slots: {item: toiletry}
      responses:
        - target: Hned vám to podám.
          meaning: I’ll get that for you now.
        - target: To nemáme, zkuste drogerii.
          meaning: We don’t have that. Try the toiletries shop.
