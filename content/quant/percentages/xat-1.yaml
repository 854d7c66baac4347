- id: percentages-xat-1-01
  difficulty: 2
  stem: |
    A state levies no tax on the first ₹4 lakh of annual income, 10% on the next ₹4 lakh and 25% on the rest. Devika's tax comes to 15% of her whole income. If her income rises by 25%, by what percentage will her tax rise, to the nearest whole number?
  options: ['42%', '17%', '63%', '25%']
  answer: A
  explanation: |
    Above ₹8 lakh, the tax on $x$ lakh is $0.4+0.25(x-8)$. Setting this equal to $0.15x$ gives an income of ₹16 lakh and a tax of ₹2.4 lakh. The extra ₹4 lakh is all taxed at 25%, adding ₹1 lakh, or about 42%. A rise of 25% would hold only under a flat rate.
- id: percentages-xat-1-02
  difficulty: 3
  stem: |
    A shopper has three coupons and must use all three on one bill, one after another in any order she likes. The first takes 20% off the current amount. The second takes ₹500 off. The third takes 10% off the current amount, subject to a maximum of ₹350. What is the least she can pay on a bill of ₹4,000?
  options: ['₹2,420', '₹2,350', '₹2,520', '₹2,380']
  answer: D
  explanation: |
    A flat reduction is best used last, since using it earlier shrinks the base of the percentages. Taking 20% first gives ₹3,200, then 10% gives ₹2,880, and the flat coupon leaves ₹2,380. Taking the capped coupon first gives ₹3,650, ₹2,920 and ₹2,420, because the cap wastes part of it. ₹2,350 wrongly reckons every coupon on the original bill.
- id: percentages-xat-1-03
  difficulty: 2
  stem: |
    A publisher spends ₹90,000 to set up a book and ₹110 to print each copy. The cover price is ₹400. On each copy sold, the bookseller keeps 35% of the cover price and the author gets 10% of the cover price. If 2,000 copies are printed and unsold copies are worthless, what is the least number that must be sold for the publisher to gain at least 10% on the set-up and printing costs?
  options: ['1,410', '1,550', '1,312', '1,458']
  answer: B
  explanation: |
    The outlay is 90,000 + 2,000 × 110 = ₹3,10,000, so ₹3,41,000 must come in. The publisher keeps 55% of ₹400, or ₹220 a copy, and must sell 1,550. 1,410 copies only break even, and 1,312 forgets the author's share.
