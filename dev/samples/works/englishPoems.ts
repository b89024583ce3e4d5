import { poem } from '../sampleWork';

export const ENGLISH_POEMS = [
  poem({
    title: 'Instructions for a Vacant Lot',
    caption: 'For the corner where the carpet warehouse was.',
    tags: 'poetry flowers city',
    body: `First, do nothing.
Do it for a year.

Let the fence lean.
Let the rain find out
where the concrete was lying
about being one piece.

A finch will bring the paperwork.
The thistles will sign.

By June you may be asked
who planned all this.
Look modest.
Say it was a team.`,
  }),
  poem({
    title: 'Low Tide',
    caption: 'In rhyme, for once.',
    tags: 'poetry sea rhyme',
    body: `The sea goes out the way you leave a room,
still talking, with a hand upon the door,
and leaves behind, for anyone to whom
it may concern, its pockets on the floor:

a hinge of shell, a length of orange twine,
a bottle’s shoulder, sanded safe to hold.
I’ve never found a thing I could call mine
that wasn’t something else’s, and was old.

I take the glass. I leave the rest to lie.
The sea comes back. It never says goodbye.`,
  }),
  poem({
    title: 'My Father Gives Directions',
    caption: 'All of these places are gone. I have never once got lost.',
    tags: 'poetry family',
    body: `Turn left where the dairy was.
Go on past what used to be the school.

You’ll see a field
with no elms in it.
Those are the elms I mean.

Bear right at the spot
where your mother’s hat blew off,
and keep going
until you feel you should have phoned.

That’s us.
The light will be on.`,
  }),
  poem({
    title: 'Five Small Winters',
    caption: 'Haiku from one bus route.',
    tags: 'haiku winter city',
    body: `first frost
someone has drawn a heart
on the wrong car

one red mitten
on the railing
waving at everyone

night bus
the driver waits
for a man not yet running

snow on snow
the neighbour I dislike
has cleared my step

thaw
the snowman hands back
the carrot`,
  }),
  poem({
    title: 'The Cat Reviews the House',
    caption: 'Three stars.',
    tags: 'poetry cats humour',
    related: ['窓辺の見張り番'],
    body: `Sunlight: good, but keeps moving.
Have raised this with staff.

Doors: I am on the wrong side
of all of them.

Food: the same as yesterday,
when it was my favourite.
Inedible.

Bed: large, warm,
comes with a person in it
who cried once, in February,
and I stayed till it stopped.

Would not recommend.
Will not be leaving.`,
  }),
  poem({
    title: 'Night Shift at the Bakery',
    caption: 'Written at 4 a.m., floury.',
    tags: 'poetry night work',
    body: `At three the town is mine
and the fox’s.

I fold the dough. It sighs.
I fold it again.
Everything I know of patience
I learned from something
with one cell.

At six you’ll come in, cold,
and say how early it is,
and I will hand you, in a paper bag,
the warm end of my day
to start yours with.`,
  }),
  poem({
    title: 'Triolet with Umbrella',
    caption: 'Eight lines, two rhymes, one excuse.',
    tags: 'poetry rain rhyme love',
    body: `I only came to bring it back.
I didn’t know that it would rain.
It’s yours, I think: the plain one, black.
I only came to bring it back,
but now there’s water on the track
and, look at that, I’ve missed my train.
I only came to bring it back.
I didn’t know that it would rain.`,
  }),
  poem({
    title: 'Averted Vision',
    caption: 'A real technique. Ask any astronomer.',
    tags: 'poetry stars night',
    pointPrice: 20,
    body: `To see a faint star,
look a little to one side.
The edge of the eye
is better in the dark.

This is why my son
tells me things in the car,
both of us facing the road,

and why I say only
mm, and signal,
and take the long way,
the whole sky
coming out beside me.`,
  }),
  poem({
    title: 'Dropped Stitch',
    caption: 'For anyone who has inherited half a jumper.',
    tags: 'poetry knitting family',
    body: `She left one sleeve
and the start of another.

I have her needles, her wool,
her pencilled sums.
I do not have her tension.

You can see the row
where I take over:
a tide line, just above the wrist.

People offer to fix it.
But it’s the only place I know
where we are still
holding the same thread.`,
  }),
  poem({
    title: 'Phrasebook',
    caption: 'Lesson nine. I drafted it with a language model, which seemed only fair.',
    tags: 'poetry travel language',
    madeWithAi: true,
    body: `In your language I am simple.
I like the soup. I have one brother.
The weather is.

I have no past tense yet,
so nothing has gone wrong.

You wait while I build a sentence
like a man carrying a wardrobe downstairs.

Tomorrow, I say. You. Again. Is possible?

Is possible, you say,
leaving out the word I left out,
to keep me company.`,
  }),
  poem({
    title: 'Fog Report',
    caption: 'Visibility: one tree.',
    tags: 'poetry mist forest',
    body: `This morning the world
is being issued
one tree at a time.

Walk forward
and you get another.

You have to give
the last one back.

It is not a bad system.
I can’t think now
why I wanted
the whole hill.`,
  }),
  poem({
    title: 'To Whoever Gets This Next',
    caption: 'Found poem, in the sense that I hope it is.',
    tags: 'poetry books',
    related: ['めぐる'],
    body: `The stain on page forty is tea.
The one on two hundred and six is not.

I have turned down no corners,
but it falls open by itself
at the part on the bridge.
Sorry. You’ll see why.

Don’t trust the doctor.
Do trust the aunt.

And when you finish, late,
and there is no one to tell,
there was me. I was here.
I know. I know.`,
  }),
];
